import path from 'node:path';
import { Eta } from 'eta';

const TEMPLATE_DIRECTORY = path.join(__dirname, '../../templates');

/** Renders `server/templates/NAME.eta`. Eta escapes every `<%= %>` value. */
export function renderTemplate(name: string, data: object): string {
  return new Eta({ views: TEMPLATE_DIRECTORY, cache: true }).render(name, data);
}
