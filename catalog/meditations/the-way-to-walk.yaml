id: the-way-to-walk
title: The Way to Walk
summary: Ask for guidance before you set out.
theme: morning
durationSec: 180
scriptureRef: Psalm 143:8
scriptureText: "Cause me to hear your loving kindness in the morning, for I trust in you. Cause me to know the way in which I should walk, for I lift up my soul to you."
published: true
audio: the-way-to-walk.m4a
script:
  - text: Many voices will want your attention today. Let them wait a little longer.
    pauseSec: 4
    startSec: 1
  - text: Place both feet on the floor, and draw a slow breath.
    pauseSec: 4
    startSec: 11.19
  - text: Release it, all the way to the end.
    pauseSec: 7
    startSec: 19.6
  - text: Here is a morning prayer of David.
    startSec: 32.9
  - text: “Cause me to hear your loving kindness in the morning, for I trust in you.”
    startSec: 37.07
  - text: “Cause me to know the way in which I should walk, for I lift up my soul to you.”
    pauseSec: 7
    startSec: 44.41
  - text: He asks for two things, and the order matters. First, to hear that he is loved. Then, to know the way.
    pauseSec: 4
    startSec: 60.88
  - text: So begin where he begins. Ask to hear God’s love, and listen.
    pauseSec: 14
    startSec: 74.88
  - text: Now think of one choice that is waiting for you today.
    pauseSec: 7
    startSec: 102.54
  - text: Hold it up to God, and pray, show me the way to walk.
    pauseSec: 14
    startSec: 116.35
  - text: No answer may come just yet. You can keep asking as you go.
    pauseSec: 4
    startSec: 142.55
  - text: Lord, let your love be the first thing I believe today.
    startSec: 152.25
  - text: Guide my steps, and turn me around kindly when I go wrong. Amen.
    pauseSec: 6
    startSec: 157.91
  - text: Stand when you are ready, and take the first step.
    startSec: 173.96
