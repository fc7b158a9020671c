/** Version 1.0.0 left its compiled CSS in `localStorage`, which signing out does not clear. */
export function removeOldStyles(): void {
  try {
    localStorage.removeItem('styles');
  } catch {
    // A browser that refuses this storage holds nothing in it.
  }
}
