import { dirname, relative, resolve, sep } from 'node:path';

/**
 * For each source root, its folders in order. A folder imports only from those before it, and the files directly in
 * the root come after them all. `alias` is the prefix that stands for the root in an import.
 */
const LAYERS = {
  'backend/src': {
    order: [
      // Foundations
      'db/tables',
      'platform',
      'db',
      'access',
      // Shared services
      'audit',
      'club',
      'outbox',
      'pushes',
      // Features
      'auth',
      'people',
      'moderation',
      'feed',
      'messages',
      'phrases',
      'feedback',
      'story',
      'coaching',
      'seasonReport',
      'reminders',
      'schedule',
      'bookings',
      'roster',
      'privacy',
      'clubAdmin',
      'hosting',
      // Ways in
      'http',
      'live',
      'routers',
      'demo',
      'workers',
      'cli',
    ],
  },
  'frontend/src': {
    alias: '@/',
    order: [
      // Foundations
      'text',
      'device',
      'session',
      'api',
      'components',
      'navigation',
      // Features
      'messages',
      'phrases',
      'privacy',
      'reach',
      'roster',
      'audit',
      'feedback',
      'round',
      'story',
      'coverage',
      'leaving',
      'auth',
      'lock',
      'membership',
      'people',
      'push',
      'reminders',
      'firstSteps',
      'schedule',
      'bookings',
      'feed',
      'moderation',
      'settings',
      // Layouts and start-up
      'shell',
    ],
  },
};

function oneWayRule(root, { order, alias }) {
  const folder = resolve(import.meta.dirname, root);
  const inRoot = (path) => relative(folder, path).replaceAll(sep, '/');
  // A listed subfolder comes before its parent, so the first match is the closest.
  const rankOf = (path) => order.findIndex((layer) => `${path}/`.startsWith(`${layer}/`));

  return {
    create(context) {
      const here = dirname(context.filename);
      if (here === folder) return {};
      const rank = rankOf(inRoot(here));
      if (rank < 0) {
        return {
          Program: (node) => context.report({ node, message: 'Give this folder a place in eslint.layers.js.' }),
        };
      }

      function check({ source }) {
        const name = source?.value ?? '';
        const isAliased = alias && name.startsWith(alias);
        if (!isAliased && !name.startsWith('.')) return;
        const target = rankOf(isAliased ? name.slice(alias.length) : inRoot(resolve(here, name)));
        if (target >= 0 && target <= rank) return;
        const message = `${order[rank]} may import only from the folders before it in eslint.layers.js.`;
        context.report({ node: source, message });
      }
      return { 'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check };
    },
  };
}

export const layerConfigs = Object.entries(LAYERS).map(([root, layers]) => ({
  files: [`${root}/**/*.{ts,tsx}`],
  plugins: { layers: { rules: { 'one-way': oneWayRule(root, layers) } } },
  rules: { 'layers/one-way': 'error' },
}));
