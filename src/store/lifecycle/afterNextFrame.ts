/** The first frame shows the screen, and leaves the thread free for a tap. */
export function afterNextFrame(task: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(task)));
}
