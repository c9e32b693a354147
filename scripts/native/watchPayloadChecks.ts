import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { SgNode } from '@ast-grep/napi';
import { readText } from './files';
import { parseSwift } from './parseSwift';

/** `Int` has 32 bits on watches before Series 9. */
const MAX_INT_32 = 2 ** 31 - 1;

function findDeclarationBody(root: SgNode, typeName: string): SgNode {
  const body = root
    .find({ rule: { kind: 'class_declaration', has: { field: 'name', regex: `^${typeName}$` } } })
    ?.children()
    .at(-1);
  assert.ok(body, `SessionPayload.swift does not declare ${typeName}`);
  return body;
}

/** Returns the Swift type, without `?`, of each property that `Codable` encodes. */
function getStoredPropertyTypes(body: SgNode): Map<string, string> {
  const entries = body
    .children()
    .filter((node) => node.kind() === 'property_declaration' && !/\bstatic\b|\{/.test(node.text()))
    .map((node): [string, string] => {
      const [, name = '', type = ''] = /(?:let|var) (\w+): (\w+)/.exec(node.text()) ?? [];
      return [name, type];
    });
  return new Map(entries);
}

export function registerWatchPayloadChecks(): void {
  const fixture: Record<string, unknown> = JSON.parse(readText('test/fixtures/watch-session.json'));
  const source = readText('targets/watch/Model/SessionPayload.swift');
  const root = parseSwift(source);
  const propertyTypes = getStoredPropertyTypes(findDeclarationBody(root, 'SessionPayload'));
  const kindCases = findDeclarationBody(root, 'Kind')
    .findAll({ rule: { kind: 'enum_entry' } })
    .map((entry) => entry.text().replace('case ', ''));

  const isDecodableByType: Record<string, (value: unknown) => boolean> = {
    Bool: (value) => typeof value === 'boolean',
    String: (value) => typeof value === 'string',
    Int: (value) => Number.isInteger(value) && Math.abs(Number(value)) <= MAX_INT_32,
    Int64: (value) => Number.isSafeInteger(value),
    Kind: (value) => kindCases.some((kindCase) => kindCase === value),
  };

  test('the Swift struct has exactly the keys of the fixture', () => {
    assert.deepEqual([...propertyTypes.keys()].sort(), Object.keys(fixture).sort());
  });

  test('the Swift struct encodes its properties under their own names', () => {
    assert.doesNotMatch(source, /CodingKeys|keyEncodingStrategy|encode\(to/);
  });

  for (const [name, type] of propertyTypes) {
    test(`the fixture's ${name} decodes as ${type}`, () => {
      assert.equal(isDecodableByType[type]?.(fixture[name]), true);
    });
  }

  test('the watch sends the version of the fixture', () => {
    assert.equal(Number(/currentVersion = (\d+)/.exec(source)?.[1]), fixture.version);
  });

  test('the watch sends the two kinds that the phone accepts', () => {
    assert.deepEqual(kindCases, ['timer', 'breath']);
  });
}
