id: the-one-who-turned-back
title: The One Who Turned Back
summary: Return to say thank you.
theme: gratitude
durationSec: 300
scriptureRef: Luke 17:15-16
scriptureText: "One of them, when he saw that he was healed, turned back, glorifying God with a loud voice. He fell on his face at Jesus’ feet, giving him thanks; and he was a Samaritan."
published: true
audio: the-one-who-turned-back.m4a
script:
  - text: We spend much of life heading to the next thing. For five minutes, stop on the road.
    pauseSec: 6
    startSec: 1
  - text: Feel where your body meets the seat. Let yourself stay there.
    pauseSec: 6
    startSec: 17.34
  - text: Draw in a slow breath.
    pauseSec: 3
    startSec: 32
  - text: Let it out, and let the hurry go with it.
    pauseSec: 10
    startSec: 36.52
  - text: Ten men with leprosy called out to Jesus for mercy. On their way to the priests, they were made clean.
    startSec: 55.03
  - text: “One of them, when he saw that he was healed, turned back, glorifying God with a loud voice.”
    startSec: 65.92
  - text: “He fell on his face at Jesus’ feet, giving him thanks; and he was a Samaritan.”
    pauseSec: 8
    startSec: 76.93
  - text: His thanks began with noticing. Imagine him stopping in the dust, and looking at his own hands.
    pauseSec: 10
    startSec: 95.79
  - text: Look back along your own road. Where has help reached you, perhaps while you were too busy to see it?
    pauseSec: 16
    startSec: 119.37
  - text: You may still be waiting for other prayers to be answered. You can be honest about those, and thankful for this.
    pauseSec: 7
    startSec: 152.01
  - text: Now hear what the man did.
    startSec: 172.17
  - text: “Turned back.”
    pauseSec: 4
    startSec: 175.99
  - text: His whole life was waiting up ahead, and first he wanted to be with the one who had helped him.
    pauseSec: 7
    startSec: 180.98
  - text: Take the gift you remembered, and walk back with it. Jesus looks up as you come.
    pauseSec: 10
    startSec: 197.75
  - text: Thank him in your own words.
    pauseSec: 18
    startSec: 219.95
  - text: Lord Jesus, I often ask, and then hurry on. Today I have come back.
    startSec: 249.22
  - text: Thank you for the mercy I have seen, and for all that I have missed. Amen.
    pauseSec: 7
    startSec: 259.67
  - text: Is there a person you would like to turn back and thank, as well?
    pauseSec: 9
    startSec: 276.87
  - text: Keep their name with you as you go on your way.
    startSec: 295.33
