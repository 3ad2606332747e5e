# Each phase lasts 0 to 10 seconds. hold1 follows the inhale and hold2 follows the exhale.
- id: box
  name: Box
  inhale: 4
  hold1: 4
  exhale: 4
  hold2: 4

- id: calm
  name: Calm
  inhale: 4
  hold1: 7
  exhale: 8
  hold2: 0

- id: simple
  name: Simple
  inhale: 4
  hold1: 0
  exhale: 6
  hold2: 0
