/** Returns a random element of `items`, or undefined when it is empty. */
export function pickRandom(items) {
  return items[Math.floor(Math.random() * items.length)];
}
