/** Writes to the device log. No error leaves the phone. */
export function reportError(description, error) {
  console.warn(`Could not ${description}:`, error);
}
