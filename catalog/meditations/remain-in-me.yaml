id: remain-in-me
title: Remain in Me
summary: Stay close, like a branch on the vine.
theme: general
durationSec: 300
scriptureRef: John 15:4-5
scriptureText: "Remain in me, and I in you. As the branch can’t bear fruit by itself unless it remains in the vine, so neither can you, unless you remain in me. I am the vine. You are the branches. He who remains in me and I in him bears much fruit, for apart from me you can do nothing."
published: true
audio: remain-in-me.m4a
script:
  - text: Take a seat, and let your feet be planted on the ground.
    pauseSec: 6
    startSec: 1
  - text: Imagine your breath rising from the soles of your feet.
    pauseSec: 4
    startSec: 14.62
  - text: And flowing back down as you breathe out.
    pauseSec: 5
    startSec: 22.11
  - text: Let it rise and fall a few more times.
    pauseSec: 12
    startSec: 29.91
  - text: At their last supper together, Jesus gave his friends a picture from the vineyard.
    startSec: 51.09
  - text: “Remain in me, and I in you.”
    startSec: 59.18
  - text: “As the branch can’t bear fruit by itself unless it remains in the vine,”
    startSec: 64.2
  - text: “so neither can you, unless you remain in me.”
    startSec: 71.02
  - text: “I am the vine. You are the branches.”
    pauseSec: 8
    startSec: 77.01
  - text: Picture an old vine in the sun. Look closely at the place where a branch joins it.
    pauseSec: 10
    startSec: 92.75
  - text: The branch is not straining. Life flows into it, hidden and steady, all day long.
    pauseSec: 10
    startSec: 114.93
  - text: Where have you been trying to produce something on your own? Patience, perhaps, or love for someone difficult.
    pauseSec: 14
    startSec: 138.7
  - text: Tell Jesus what you lack. He has what you need.
    pauseSec: 10
    startSec: 168.94
  - text: To remain is to stay, to make your home somewhere. Breathe in with these words.
    startSec: 188.39
  - text: “Remain in me.”
    pauseSec: 3
    startSec: 197.2
  - text: And breathe out with these.
    startSec: 201.29
  - text: “And I in you.”
    pauseSec: 18
    startSec: 204.96
  - text: When you notice you have wandered, simply return. Returning is part of remaining.
    pauseSec: 16
    startSec: 233.68
  - text: Jesus, true vine, my life comes from you.
    startSec: 265.45
  - text: Keep me joined to you in every season, and let the fruit be good for someone else. Amen.
    pauseSec: 7
    startSec: 271.61
  - text: This quiet is ending, but you do not have to leave him. Stay with him as you go.
    startSec: 290.49
