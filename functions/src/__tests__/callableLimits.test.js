import { z } from 'zod';
import { registry } from '../registry.js';

// Longer than the largest legitimate string, a Base64 avatar.
const OVERSIZED_TEXT = 'a'.repeat(21 * 1024 * 1024);

const ABUSABLE_CALLABLES = [
  'requestSignInCode',
  'verifySignInCode',
  'createComment',
  'createReport',
  'followUser',
  'blockUser',
  'startUpload',
  'setAvatar',
  'matchContacts',
  'searchContent',
  'createSession',
  'createPurchaseIntent',
  'requestPayout',
];

/** Returns the JSON Schema paths of the strings, arrays and objects in `schema` that have no size limit. */
function findUnboundedPaths(schema) {
  // zod visits a schema's base before its refinements, so the last visit of a path and type decides.
  const isUnboundedByPath = new Map();
  z.toJSONSchema(schema, {
    io: 'input',
    override({ zodSchema, jsonSchema: { type, maxItems, additionalProperties }, path }) {
      isUnboundedByPath.set(
        `${path.join('.')} (${type})`,
        (type === 'string' && zodSchema.safeParse(OVERSIZED_TEXT).success) ||
          (type === 'array' && maxItems === undefined) ||
          (type === 'object' && additionalProperties !== false),
      );
    },
  });
  return [...isUnboundedByPath].filter(([, isUnbounded]) => isUnbounded).map(([path]) => path);
}

test('the size check finds an unbounded string, array and object', () => {
  const schema = z.object({ text: z.string(), counts: z.array(z.int()) });

  expect(findUnboundedPaths(schema)).toHaveLength(3);
});

test.each(Object.keys(registry.callables))('every input of %s has a size limit', (name) => {
  expect(findUnboundedPaths(registry.callables[name].input)).toEqual([]);
});

test.each(ABUSABLE_CALLABLES)('%s has a rate limit', (name) => {
  expect(registry.callables[name].rateLimit.limit).toBeGreaterThan(0);
});
