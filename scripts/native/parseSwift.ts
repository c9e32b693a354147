import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift: swiftGrammar });

export function parseSwift(source: string): SgNode {
  return parse('swift', source).root();
}

/** Returns the line number of each token that the parser had to skip or to insert. */
export function findSyntaxErrorLines(node: SgNode): number[] {
  const isInsertedToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isInsertedToken) return [node.range().start.line + 1];
  return node.children().flatMap(findSyntaxErrorLines);
}
