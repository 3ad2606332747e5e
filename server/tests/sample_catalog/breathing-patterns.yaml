- id: calm
  name: Calm
  inhale: 4
  hold1: 7
  exhale: 8
  hold2: 0
