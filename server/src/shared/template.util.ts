import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const TEMPLATE_DIRECTORY = fileURLToPath(
  new URL('../../templates', import.meta.url),
);

/** Renders `server/templates/NAME.eta`. Eta escapes every `<%= %>` value. */
export function renderTemplate(name: string, data: object): string {
  return new Eta({ views: TEMPLATE_DIRECTORY, cache: true }).render(name, data);
}
