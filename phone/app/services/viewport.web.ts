/**
 * Safari ignores `interactive-widget`, and pans the page under its keyboard. This keeps the page on
 * the part that can be seen. Returns a function that stops it.
 */
export function fitAboveKeyboard(): () => void {
  const seen = window.visualViewport
  if (!seen) return () => {}
  const fit = () => {
    // A page that the owner has zoomed is theirs to pan.
    const covered = seen.scale === 1 && seen.height < document.documentElement.clientHeight - 1
    const { style } = document.body
    style.height = covered ? `${seen.height}px` : ""
    // A transform also takes sheets along, which are fixed to the window otherwise.
    style.transform = covered ? `translateY(${seen.pageTop}px)` : ""
  }
  const events = ["resize", "scroll"]
  events.forEach((name) => seen.addEventListener(name, fit))
  return () => events.forEach((name) => seen.removeEventListener(name, fit))
}
