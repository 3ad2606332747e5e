id: like-a-quiet-child
title: Like a Quiet Child
summary: Be held, with nothing to ask.
theme: sleep
durationSec: 300
scriptureRef: Psalm 131:2
scriptureText: "Surely I have stilled and quieted my soul, like a weaned child with his mother, like a weaned child is my soul within me."
published: true
audio: like-a-quiet-child.m4a
script:
  - text: Lie in whatever way feels most comfortable. Let the pillow hold your head.
    pauseSec: 7
    startSec: 1
  - text: Rest one hand on your chest, and feel its warmth.
    pauseSec: 7
    startSec: 16.17
  - text: Feel it rise as you breathe in.
    pauseSec: 3
    startSec: 29.02
  - text: And sink as you breathe out.
    pauseSec: 5
    startSec: 34.08
  - text: Rising and sinking, like being rocked.
    pauseSec: 12
    startSec: 40.91
  - text: In one of the shortest psalms, David stops reaching for things too great for him. Then he says,
    startSec: 58.98
  - text: “Surely I have stilled and quieted my soul, like a weaned child with his mother,”
    startSec: 69.35
  - text: “like a weaned child is my soul within me.”
    pauseSec: 10
    startSec: 77.77
  - text: This child is no longer crying to be fed. It leans against its mother just to be near her.
    pauseSec: 10
    startSec: 92.88
  - text: There may be questions you could not answer today. They are too big for this hour.
    pauseSec: 6
    startSec: 112.25
  - text: Let them lie on the floor, like toys at bedtime.
    pauseSec: 12
    startSec: 125.91
  - text: Now imagine being gathered up by God. You are not too heavy. You are not in the way.
    pauseSec: 14
    startSec: 145.02
  - text: “Stilled and quieted.”
    pauseSec: 12
    startSec: 170.04
  - text: If you grow restless, you are still held. A good mother does not mind a little stirring.
    pauseSec: 14
    startSec: 186.32
  - text: Loving God, I have nothing to bring you but my tiredness.
    startSec: 211.13
  - text: I do not need to understand everything tonight. It is enough to be with you. Amen.
    pauseSec: 12
    startSec: 217.83
  - text: Your hand rises, and your hand sinks.
    pauseSec: 14
    startSec: 240.48
  - text: Near to him, and quiet.
    pauseSec: 14
    startSec: 261.43
  - text: Held, all night long.
    pauseSec: 14
    startSec: 281.27
