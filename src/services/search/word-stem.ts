/** Spanish and English endings, as they sound and without the plural. The longest one that leaves three letters is dropped. */
const ENDING =
  /^(.{3,}?)(?:[ai]sion|ation|[ai]miento|(?:[aei]r|ando|iendo)(?:me|se|no|l[aeo])?|[ai]d[ao]|[aei]mo|aron|ieron|aba|[ae]n|io|ing|ie?d|ed|[aeioy])$/;

/** Letters that sound alike in Spanish, and so are mixed up in writing. */
const SOUNDS: [RegExp, string][] = [
  [/v/g, 'b'],
  [/z|c(?=[ei])/g, 's'],
  [/ll/g, 'y'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/qu|k/g, 'c'],
  [/(?<![cst])h/g, ''],
  [/(\p{L})\1/gu, '$1'],
];

/** What the forms of a word share: "mudé", "mudarse" and "mudamos"; "appeals" and "appealed"; "juez" and "jues". */
export function wordStem(folded: string): string {
  const singular = folded.replace(/(?<=.{3}[nrldz])es$|(?<=.{2}[^s])s$/, '');
  // Too short to tell apart otherwise: "ICE" sounds like "hice".
  if (singular.length <= 3) return singular;
  return SOUNDS.reduce((word, [letters, sound]) => word.replace(letters, sound), singular).replace(ENDING, '$1');
}
