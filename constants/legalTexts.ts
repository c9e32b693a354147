export interface LegalText {
  title: string;
  paragraphs: { topic: string; text: string }[];
}

export const PRIVACY_STATEMENT: LegalText = {
  title: 'Privacy',
  paragraphs: [
    {
      topic: 'Nothing is collected',
      text: 'Stillspring has no account, no server, no ads and no analytics. Your sessions, moods and reflections stay on this phone.',
    },
    {
      topic: 'Health',
      text: 'If you turn on health sync, the start and end of each session are saved to your phone’s health app as mindful minutes. Stillspring never reads your health data.',
    },
    {
      topic: 'Purchases',
      text: 'The only connection the app makes is to your app store, to offer, buy and confirm Pro. It never sees your payment details.',
    },
    {
      topic: 'Your data is yours',
      text: 'Your history is left out of cloud backups, so export a backup before you change phones or remove the app. You can erase everything in Settings at any time.',
    },
  ],
};

export const TERMS_OF_USE: LegalText = {
  title: 'Terms of use',
  paragraphs: [
    {
      topic: 'Not medical advice',
      text: 'Stillspring supports general well-being. It doesn’t diagnose or treat any condition and doesn’t replace professional care. Stop a breathing exercise if you feel dizzy, and never practice while driving or in water.',
    },
    {
      topic: 'Pro subscriptions',
      text: 'Your app store account is charged when you confirm a purchase. A subscription renews automatically at the price shown unless you cancel at least 24 hours before the period ends. A one-time purchase doesn’t renew.',
    },
    {
      topic: 'Cancelling and refunds',
      text: 'Manage or cancel a subscription in your app store account, which also handles refunds. Removing the app doesn’t cancel it. When Pro ends, your history and patterns stay.',
    },
    {
      topic: 'Using the app',
      text: 'The app and its recordings are for your personal use, under your app store’s standard license. They are provided as they are, without warranty, as far as the law allows.',
    },
  ],
};

export const CREDITS: LegalText = {
  title: 'Credits',
  paragraphs: [
    {
      topic: 'Fonts',
      text: 'Shantell Sans, by the Shantell Sans Project Authors, and Nunito, by the Nunito Project Authors, under the SIL Open Font License 1.1.',
    },
    { topic: 'Icons', text: 'Phosphor Icons, under the MIT License.' },
    { topic: 'Sounds', text: 'The bells and soundscapes are synthesized for Stillspring.' },
    { topic: 'Voice', text: 'The guided meditations and spoken cues use a synthetic voice.' },
  ],
};
