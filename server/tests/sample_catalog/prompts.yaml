- id: gratitude-01
  category: gratitude
  text: What are you thankful for?
