/** The notice that the license of the CMU ARCTIC `slt` voice requires, with a statement of the modifications. */
export const VOICE_LICENSE_NOTICE: string = [
  'The guided meditations and spoken breath cues use a synthetic voice, based on the CMU ARCTIC SLT voice for the Festival speech synthesis system. The voice has been modified: it is slower, slightly lower in pitch, and resynthesized with the WORLD vocoder.',
  'Copyright (c) 2003 Carnegie Mellon University. All Rights Reserved.',
  'Voice definition by Alan W Black. Copyright (c) 2002 Nagoya Institute of Technology and Carnegie Mellon University.',
  'Permission to use, copy, modify, and licence this software and its documentation for any purpose, is hereby granted without fee, subject to the following conditions:',
  [
    '1. The code must retain the above copyright notice, this list of conditions and the following disclaimer.',
    '2. Any modifications must be clearly marked as such.',
    "3. Original authors' names are not deleted.",
  ].join('\n'),
  'THE AUTHORS OF THIS WORK DISCLAIM ALL WARRANTIES WITH REGARD TO THIS SOFTWARE, INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS, IN NO EVENT SHALL THE AUTHORS BE LIABLE FOR ANY SPECIAL, INDIRECT OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
].join('\n\n');
