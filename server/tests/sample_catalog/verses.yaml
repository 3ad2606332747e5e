- date: 01-10
  reference: Sample 23:1
  text: A “quoted” verse, with a café.

- date: 01-11
  reference: Sample 23:2
  translation: KJV
  text: The second verse.
