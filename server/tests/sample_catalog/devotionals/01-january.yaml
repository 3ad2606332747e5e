- date: 01-10
  title: Still waters
  passageRef: Sample 23:1-3
  passageText: The passage.
  reflection: |
    The first paragraph
    has two lines.

    The second has one.
  actionStep: Take a walk.
  promptId: gratitude-01
