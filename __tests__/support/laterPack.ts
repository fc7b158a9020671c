/** A pack as a later release might publish it: the first lesson and two words have things that this app does not know. */
export function withUnknownThings(pack) {
  const later = JSON.parse(JSON.stringify(pack));
  const [lesson] = later.lessons;
  lesson.exercises.unshift({ id: `${lesson.id}.sung`, type: 'singAlong', tune: [1, 2] });
  lesson.cards.forEach(card => card.position++);
  lesson.cards.unshift({ kind: 'hologram', position: 0 });
  later.words
    .find(word => word.forms.length > 0)
    .forms.push({ label: 'dual', value: 'руці́', tags: ['nom', 'dual'] });
  later.words.at(-1).etymology = 'unknown';
  later.holograms = [{ id: 'first' }];
  return later;
}
