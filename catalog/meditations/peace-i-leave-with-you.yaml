id: peace-i-leave-with-you
title: Peace I Leave With You
summary: Receive a peace you need not make.
theme: anxiety
durationSec: 180
scriptureRef: John 14:27
scriptureText: "Peace I leave with you. My peace I give to you; not as the world gives, I give to you. Don’t let your heart be troubled, neither let it be fearful."
published: true
audio: peace-i-leave-with-you.m4a
script:
  - text: Find a position that asks nothing of you. Let your jaw loosen.
    pauseSec: 4
    startSec: 1
  - text: Breathe in through your nose.
    pauseSec: 3
    startSec: 10.46
  - text: Breathe out, as if you were cooling a cup of tea.
    pauseSec: 5
    startSec: 15.05
  - text: Once more, at your own pace.
    pauseSec: 8
    startSec: 23.91
  - text: On the night before he died, Jesus sat with friends who were troubled. He told them this.
    startSec: 39.48
  - text: “Peace I leave with you. My peace I give to you; not as the world gives, I give to you.”
    startSec: 49.07
  - text: “Don’t let your heart be troubled, neither let it be fearful.”
    pauseSec: 7
    startSec: 59.56
  - text: Their hard night was still ahead. He gave his peace in the middle of it.
    pauseSec: 4
    startSec: 74.73
  - text: You may have been working very hard to feel calm. For now, you can stop working.
    pauseSec: 6
    startSec: 84.31
  - text: Turn your palms upward, and listen to these words again.
    startSec: 101.15
  - text: “My peace I give to you.”
    pauseSec: 12
    startSec: 107.47
  - text: Where do you need that gift today? Show him the place.
    pauseSec: 12
    startSec: 127.81
  - text: Jesus, I cannot make peace by trying harder. I ask for yours.
    startSec: 151.06
  - text: Be with me in what is still unsettled. Amen.
    pauseSec: 6
    startSec: 158.97
  - text: However you feel now, his gift stands. Go gently.
    startSec: 172.19
