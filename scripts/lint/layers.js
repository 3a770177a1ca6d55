import { dirname, relative, sep } from 'node:path';
import { asSiblings, chainBetween, folderOfImport, readImportGraph } from './importGraph.js';

/** From the bottom up. Any other folder of a side reads across the areas, and stands above them. */
const AREAS = ['platform', 'identity', 'hiring', 'work', 'pay'];
const SIDE = /^(?:src\/server|src\/shared|mobile\/src\/screens)(?:\/([^/]+)|$)/;
const SHARED_CORE = /^src\/shared(\/api)?$/;

/** An editor keeps ESLint running while the files change. */
const GRAPH_LIFE_MS = 30_000;

function heightOf(folder) {
  const side = SIDE.exec(folder);
  if (!side || SHARED_CORE.test(folder)) return null;
  return AREAS.includes(side[1]) ? AREAS.indexOf(side[1]) : AREAS.length;
}

/** The ESLint rule by which no import runs up the areas, and no folders form a circle. */
export function layersRule(root, folders) {
  let graph;
  let readAt = 0;
  return {
    meta: {
      type: 'problem',
      messages: {
        up: `{{to}} stands above {{from}} (${AREAS.join(' < ')}). Move this code up, or take what it needs as a parameter.`,
        circle:
          'These folders import each other: {{circle}}. Move what they share down, or what needs both up.',
      },
    },
    create(context) {
      if (Date.now() - readAt > GRAPH_LIFE_MS) {
        graph = readImportGraph(root, folders);
        readAt = Date.now();
      }
      const file = relative(root, context.filename).replaceAll(sep, '/');
      const from = dirname(file);

      function check({ source: node }) {
        const to = typeof node?.value === 'string' && folderOfImport(root, file, node.value);
        const siblings = to && asSiblings(from, to);
        if (!siblings) return;
        const floor = SHARED_CORE.test(from) ? -1 : (heightOf(from) ?? Infinity);
        if ((heightOf(to) ?? -1) > floor) {
          return context.report({ node, messageId: 'up', data: { from, to } });
        }
        const back = chainBetween(graph, siblings[1], siblings[0]);
        if (!back) return;
        const circle = [siblings[0], ...back].join(' → ');
        context.report({ node, messageId: 'circle', data: { circle } });
      }

      return {
        ImportDeclaration: check,
        ImportExpression: check,
        ExportAllDeclaration: check,
        ExportNamedDeclaration: check,
      };
    },
  };
}
