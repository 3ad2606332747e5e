id: an-open-hand
title: An Open Hand
summary: Give thanks for daily bread.
theme: gratitude
durationSec: 180
scriptureRef: Psalm 145:15-16
scriptureText: "The eyes of all wait for you. You give them their food in due season. You open your hand, and satisfy the desire of every living thing."
published: true
audio: an-open-hand.m4a
script:
  - text: Get comfortable, and let your hands lie open on your knees.
    pauseSec: 5
    startSec: 1
  - text: Breathe in air that you did not have to earn.
    pauseSec: 3
    startSec: 10.7
  - text: Breathe out, and trust that more will come.
    pauseSec: 7
    startSec: 16.1
  - text: The psalm looks at all living creatures, and says to God,
    startSec: 30.17
  - text: “The eyes of all wait for you. You give them their food in due season.”
    startSec: 36.67
  - text: “You open your hand, and satisfy the desire of every living thing.”
    pauseSec: 7
    startSec: 44.01
  - text: Remember the last thing you ate or drank. Recall its taste.
    pauseSec: 8
    startSec: 59.99
  - text: Think of how it reached you. Soil and rain. Someone who planted, someone who carried, someone who cooked.
    pauseSec: 10
    startSec: 77.63
  - text: Behind all of those hands is another.
    startSec: 103.75
  - text: “You open your hand.”
    pauseSec: 10
    startSec: 108.32
  - text: What else has come to you from that hand this week? Thank him for it.
    pauseSec: 12
    startSec: 124.81
  - text: Generous God, I have been fed more times than I can count. Thank you.
    startSec: 148.25
  - text: Remember those who are hungry today, and open my hand toward them. Amen.
    pauseSec: 6
    startSec: 157.23
  - text: At your next meal, take the first bite slowly.
    startSec: 173.73
