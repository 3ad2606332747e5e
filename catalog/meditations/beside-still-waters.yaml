id: beside-still-waters
title: Beside Still Waters
summary: Walk with the Shepherd through Psalm 23.
theme: general
durationSec: 600
scriptureRef: Psalm 23:1-4
scriptureText: "Yahweh is my shepherd: I shall lack nothing. He makes me lie down in green pastures. He leads me beside still waters. He restores my soul. He guides me in the paths of righteousness for his name’s sake. Even though I walk through the valley of the shadow of death, I will fear no evil, for you are with me. Your rod and your staff, they comfort me."
published: true
audio: beside-still-waters.m4a
script:
  - text: We are going to take a slow walk through a familiar psalm. You do not need to find the way. You will be led.
    pauseSec: 5
    startSec: 1
  - text: Make yourself comfortable, and close your eyes if you wish.
    pauseSec: 7
    startSec: 15.15
  - text: Listen to the farthest sound you can hear. Then to the nearest.
    pauseSec: 12
    startSec: 30.17
  - text: Now listen to your own breath, coming in.
    pauseSec: 3
    startSec: 53.21
  - text: And going out.
    pauseSec: 5
    startSec: 59.82
  - text: Let it slow, like a stream widening into a pool.
    pauseSec: 16
    startSec: 66.03
  - text: "“Yahweh is my shepherd: I shall lack nothing.”"
    startSec: 94
  - text: “He makes me lie down in green pastures. He leads me beside still waters.”
    startSec: 99.76
  - text: “He restores my soul. He guides me in the paths of righteousness for his name’s sake.”
    startSec: 108.38
  - text: “Even though I walk through the valley of the shadow of death, I will fear no evil, for you are with me.”
    startSec: 117.34
  - text: “Your rod and your staff, they comfort me.”
    pauseSec: 12
    startSec: 126.69
  - text: Begin on a hillside, early in the day. The shepherd is counting his flock, and he knows you at once.
    pauseSec: 8
    startSec: 148.09
  - text: “My shepherd.”
    pauseSec: 4
    startSec: 169.64
  - text: Hear him call you by your name.
    pauseSec: 16
    startSec: 174.44
  - text: He brings you to a field of deep grass. There is no work for you here. He only wants you to lie down.
    pauseSec: 14
    startSec: 200.16
  - text: Is it hard for you to stop? Tell him why.
    pauseSec: 16
    startSec: 230.29
  - text: After a while, he leads you down to the water. It is so calm that it holds the sky.
    pauseSec: 12
    startSec: 258.09
  - text: Kneel, and drink. What have you been thirsty for?
    pauseSec: 16
    startSec: 283.07
  - text: “He restores my soul.”
    pauseSec: 4
    startSec: 311.45
  - text: Let him tend whatever has worn thin in you. Take all the time you need.
    pauseSec: 22
    startSec: 317.24
  - text: Now the path goes on, and he walks ahead. You can see only as far as the next bend.
    pauseSec: 8
    startSec: 355.52
  - text: If you need direction, ask him for it here.
    pauseSec: 16
    startSec: 375.07
  - text: The hills draw in, and the light grows dim. This valley is part of the path, too.
    pauseSec: 7
    startSec: 402.46
  - text: Until now, the psalm has talked about the shepherd. Here in the shadows, it begins to talk to him.
    startSec: 421.12
  - text: “You are with me.”
    pauseSec: 8
    startSec: 432.14
  - text: He has dropped back to walk at your side. You can hear his staff on the stones.
    pauseSec: 12
    startSec: 444.89
  - text: Say those four words to him, once with each breath.
    pauseSec: 24
    startSec: 468.95
  - text: If someone you know is in a valley, pray that they will find him near.
    pauseSec: 16
    startSec: 508.47
  - text: Jesus, good shepherd, you laid down your life for your sheep.
    startSec: 536.92
  - text: Find me when I stray. Carry me when I am spent.
    startSec: 543.78
  - text: In the pasture and in the valley, teach me to know your voice. Amen.
    pauseSec: 12
    startSec: 550.65
  - text: The valley opens, and there is light on the path. Slowly notice the room around you again.
    pauseSec: 7
    startSec: 575.23
  - text: Open your eyes. The shepherd goes with you from here.
    startSec: 593.5
