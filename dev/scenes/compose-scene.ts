function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, character => `&#${character.charCodeAt(0)};`);
}

/** Joins `shared.svg` and a scene into one document and replaces each `{{name}}` from `fields`. */
export function composeScene(
  sharedSvg: string,
  sceneSvg: string,
  fields: Record<string, string>,
): string {
  const content = (sharedSvg + sceneSvg).replace(/{{(\w+)}}/g, (_, name) =>
    escapeXml(fields[name] ?? ''),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 900 1200" font-family="Roboto, Arial, sans-serif" font-weight="700" stroke-linejoin="round">${content}</svg>`;
}
