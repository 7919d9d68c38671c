/** Finds the choice that equals `text`, ignoring letter case and surrounding spaces. */
export function findChoice<Choice extends string>(
  choices: readonly Choice[],
  text: string,
): Choice | undefined {
  const normalizedText = text.trim().toLowerCase();
  return choices.find(choice => choice.toLowerCase() === normalizedText);
}
