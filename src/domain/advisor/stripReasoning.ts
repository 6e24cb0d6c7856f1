/**
 * Removes `<think>` sections from the text received so far. Some chat templates emit only the
 * closing tag, and the text can end inside a section or inside the opening tag.
 */
export function stripReasoning(text: string): string {
  return text
    .replace(/<think>[^]*?(<\/think>|$)/g, '')
    .replace(/^[^]*<\/think>/, '')
    .replace(/<(t(h(i(nk?)?)?)?)?$/, '')
    .trim();
}
