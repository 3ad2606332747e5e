# The hope of the saints
- date: 11-01
  title: A Crowd Beyond Counting
  passageRef: Revelation 7:9-12
  passageText: "After these things I looked, and behold, a great multitude, which no man could count, out of every nation and of all tribes, peoples, and languages, standing before the throne and before the Lamb, dressed in white robes, with palm branches in their hands. They cried with a loud voice, saying, “Salvation be to our God, who sits on the throne, and to the Lamb!” All the angels were standing around the throne, the elders, and the four living creatures; and they fell on their faces before his throne, and worshiped God, saying, “Amen! Blessing, glory, wisdom, thanksgiving, honor, power, and might, be to our God forever and ever! Amen.”"
  reflection: |
    The churches that first heard Revelation read aloud were small enough to meet in houses. They could count themselves in a minute, and they knew who had stopped coming. To these outnumbered people John reports what he has seen: “a great multitude, which no man could count,” standing before the throne with palm branches in their hands.

    He can tell that they come from every nation and language, so heaven has evidently not made them all alike. A few verses later he learns that they have come through great suffering. Yet none of them is talking about how well they held up. With one enormous voice they give the credit to God and to the Lamb, and the angels, who have seen a great deal, fall on their faces and say amen.

    Many Christians keep today as All Saints’ Day. A few in that crowd have famous names, but most were known only to their neighbors and to God. Among them may be the person who taught you to pray. When your own faith feels like a solitary habit, carried on in a corner of the kitchen, remember how much company you have.
  actionStep: >-
    Say aloud the names of three people, living or dead, whose faith has helped yours. Thank God after each name.
  promptId: journey-02

- date: 11-02
  title: Precious in His Sight
  passageRef: Psalm 116:12-15
  passageText: "What will I give to Yahweh for all his benefits toward me? I will take the cup of salvation, and call on Yahweh’s name. I will pay my vows to Yahweh, yes, in the presence of all his people. Precious in Yahweh’s sight is the death of his saints."
  reflection: |
    The writer of this psalm very nearly died. He tells us that the cords of death were around him, that he called out, and that God bent down to listen. Now he is on his feet again and wondering how to repay such a thing. His answer is a curious one: “I will take the cup of salvation, and call on Yahweh’s name.” He will thank God by receiving more, and by asking again.

    Then comes a line that can be misheard: “Precious in Yahweh’s sight is the death of his saints.” Coming from a man who has just been rescued, it can hardly mean that God enjoys our dying. Precious things are costly things. He has learned that the life of one ordinary believer weighs heavily with God, and that God never regards the loss of it as a small matter.

    The world moves on quickly after a funeral. The cards stop coming, and people grow shy of mentioning the name. If you are missing someone, it may seem that you are the only one who still feels the size of what happened. God has never thought it any smaller than you do.
  actionStep: >-
    Find a photograph or an object that reminds you of someone who has died. Hold it, and tell God one thing you loved about them.
  promptId: gratitude-27

- date: 11-03
  title: A Place Made Ready
  passageRef: John 14:1-3
  passageText: "Don’t let your heart be troubled. Believe in God. Believe also in me. In my Father’s house are many homes. If it weren’t so, I would have told you. I am going to prepare a place for you. If I go and prepare a place for you, I will come again, and will receive you to myself; that where I am, you may be there also."
  reflection: |
    Judas has just gone out into the night. Jesus has told the others that he is leaving, and that Peter will deny him before morning. It is to this shaken table that he says, “Don’t let your heart be troubled.” He is not scolding them. John has told us, only a little earlier, that Jesus was troubled himself. He speaks as you would to a child who has seen the suitcase by the door.

    He explains where he is going and why. His Father’s house has plenty of room, and he is going ahead to get a place ready. “If it weren’t so, I would have told you,” he adds; he has never hidden bad news from them, and he would not start now. Nor will he leave them to find their own way. He will come for them himself.

    We would like more details about the life to come, and he gives hardly any. The whole description is “that where I am, you may be there also.” But think what it is to arrive somewhere late and tired and find that a bed has been made up for you. Peter, with his worst night still ahead of him, was promised that welcome.
  actionStep: >-
    Make your bed or set a place at the table with extra care. While you do it, thank Jesus for preparing a place for you.
  promptId: gratitude-18

- date: 11-04
  title: The View From Nebo
  passageRef: Deuteronomy 34:1-5
  passageText: "Moses went up from the plains of Moab to Mount Nebo, to the top of Pisgah, that is opposite Jericho. Yahweh showed him all the land of Gilead to Dan, and all Naphtali, and the land of Ephraim and Manasseh, and all the land of Judah, to the Western Sea, and the south, and the Plain of the valley of Jericho the city of palm trees, to Zoar. Yahweh said to him, “This is the land which I swore to Abraham, to Isaac, and to Jacob, saying, ‘I will give it to your offspring.’ I have caused you to see it with your eyes, but you shall not go over there.” So Moses the servant of Yahweh died there in the land of Moab, according to Yahweh’s word."
  reflection: |
    Moses climbs his last mountain, and God shows him the view. The text lingers over it, north to Dan, west to the sea, south through the dry country, and down to the palm trees of Jericho, almost close enough to touch. He has walked toward this land for forty years. Because of what happened at Meribah, he will not set foot in it. He once begged God to reconsider, and the answer was no.

    The Bible lets that be sad. It also surrounds the sadness with great tenderness. Moses does not make the climb alone; the God who has spoken with him as a friend points out each region and assures him that the promise stands. The people will get there. And when he dies, he is called “the servant of Yahweh,” with no mention of failure in the title.

    Most worthwhile work outlasts the person who does it. You may teach someone whose success you never hear about, or pray for a change that comes after your time. There may also be things left undone through your own fault. An unfinished life can still be a faithful one, and God is able to carry the rest across the river.
  actionStep: >-
    Name one thing you care about and may never see completed. Entrust it to God, and pray for whoever will take it up after you.
  promptId: journey-05

- date: 11-05
  title: Grief With Hope in It
  passageRef: 1 Thessalonians 4:13-14
  passageText: "But we don’t want you to be ignorant, brothers, concerning those who have fallen asleep, so that you don’t grieve like the rest, who have no hope. For if we believe that Jesus died and rose again, even so God will bring with him those who have fallen asleep in Jesus."
  reflection: |
    Some members of the young church in Thessalonica had died, and their friends were distraught. They had been expecting Jesus to return soon. Would the ones they had buried miss it? Paul had been forced to leave town before he could teach them everything, so he writes to fill the gap.

    It matters where his sentence ends. He does not stop at telling them not to grieve. He wants them not to grieve “like the rest, who have no hope.” Paul himself says elsewhere that losing a sick friend would have brought him sorrow upon sorrow. Christians cry at gravesides, as their Lord did. What they have besides their tears is an event: “Jesus died and rose again.” Because of that, Paul can speak of the dead as asleep, the way you speak of someone you expect to see in the morning.

    Hope of this sort sets no deadline for feeling better. You can believe every word of the resurrection and still be undone, years later, by a piece of handwriting. That is love, and you needn’t apologize for it. The people you have entrusted to Christ are safe with him, and when he comes he will not leave them behind.
  actionStep: >-
    Get in touch with someone who has been bereaved, even long ago. Use the name of the person who died, and share one good memory.
  promptId: journey-09

- date: 11-06
  title: Gray Hair and Work to Do
  passageRef: Psalm 71:17-20
  passageText: "God, you have taught me from my youth. Until now, I have declared your wondrous works. Yes, even when I am old and gray-haired, God, don’t forsake me, until I have declared your strength to the next generation, your might to everyone who is to come. Your righteousness also, God, reaches to the heavens; you have done great things. God, who is like you? You, who have shown us many and bitter troubles, you will let me live. You will bring us up again from the depths of the earth."
  reflection: |
    Psalm 71 lets us overhear an old person praying, with a long life behind him and one request left. He has been God’s pupil since youth. Now his strength is going, his enemies have noticed, and he has a fear that many people share as they age: that he will be set aside. “God, don’t forsake me,” he says. A lifetime of faith has not put him beyond needing to ask.

    His reason for wanting more time is that he still has something to deliver. There is a generation coming up that does not yet know how strong God is, and he can tell them. His report will be believable because it leaves nothing out. He has seen “many and bitter troubles,” and he has been brought up from the depths often enough to expect it once more.

    If you are older, someone younger needs to hear that it is possible to go through what you went through and still trust God. They may not know how to ask. If you are young, there is probably a person near you carrying sixty years of such knowledge, and wondering whether anyone wants it.
  actionStep: >-
    Ask someone older than you how God has helped them through a hard time, or send someone younger a few lines about how he has helped you.
  promptId: journey-18

- date: 11-07
  title: Paul Finishes the Course
  passageRef: 2 Timothy 4:6-8
  passageText: "For I am already being offered, and the time of my departure has come. I have fought the good fight. I have finished the course. I have kept the faith. From now on, the crown of righteousness is stored up for me, which the Lord, the righteous judge, will give to me on that day; and not to me only, but also to all those who have loved his appearing."
  reflection: |
    By most measures, Paul’s life is ending badly. He is in prison in Rome and expects to be executed. Several coworkers have left, and nobody stood up for him at his first hearing. A few lines after these he will ask Timothy to bring the cloak he left behind, and to try to come before winter. He is lonely, and he expects to be cold.

    Yet when he adds up his life, he is at peace. “I have fought the good fight. I have finished the course. I have kept the faith.” He lists no totals of churches founded or miles traveled, and he doesn’t say that he came in first. He stayed in the contest, and he still has what he was given to carry. Having been through so many human courts, he is looking forward to meeting a judge who is fair.

    Then, characteristically, he thinks of everyone else. The crown is “not to me only,” he says; it is for all who long to see Christ. That puts an apostle’s reward within reach of people whose lives look very unremarkable. You can leave the whole course to God and keep faith for the length of today.
  actionStep: >-
    Write one sentence that you hope will be true of you at the end of your life. Underline the part you can practice today.
  promptId: journey-30

# What lasts
- date: 11-08
  title: A Few Hand Widths Long
  passageRef: Psalm 39:4-7
  passageText: "“Yahweh, show me my end, what is the measure of my days. Let me know how frail I am. Behold, you have made my days hand widths. My lifetime is as nothing before you. Surely every man stands as a breath.” “Surely every man walks like a shadow. Surely they busy themselves in vain. He heaps up, and doesn’t know who shall gather. Now, Lord, what do I wait for? My hope is in you.”"
  reflection: |
    Hold up four fingers, side by side. That was a hand width, one of the smallest measures in everyday use, and David says that a few of them would cover his whole life. He arrives at this prayer in a bad mood. He has been trying to keep his mouth shut about his troubles, the pressure has built up, and what finally bursts out is a request to know how frail he is.

    Seen at that scale, a lot of human activity looks odd. People hurry about like shadows. Someone “heaps up, and doesn’t know who shall gather.” The thought could easily turn into despair, and this psalm never does become cheerful. But it clears the table for one good question: “Now, Lord, what do I wait for?” With the heaps out of the way, he can see the answer. “My hope is in you.”

    Thinking about the shortness of life need not be one more reason to rush. It can be permission to stop. You were never going to have time for everything, so the things left undone are no disgrace. There is enough time to love some people well and to put your hope in God.
  actionStep: >-
    Look over your list of things to do, and cross off one that will not matter in a year. Give the next few minutes to a person instead.
  promptId: growth-11

- date: 11-09
  title: Out of Reach of Moths
  passageRef: Matthew 6:19-21
  passageText: "Don’t lay up treasures for yourselves on the earth, where moth and rust consume, and where thieves break through and steal; but lay up for yourselves treasures in heaven, where neither moth nor rust consume, and where thieves don’t break through and steal; for where your treasure is, there your heart will be also."
  reflection: |
    In Jesus’ day, savings were things you could touch. Wealth meant fine cloth folded in a chest, or coins hidden in a house whose walls a thief could dig through. So everyone listening on the hillside knew the small, constant worry of ownership. You could do everything right and still open the chest to find that moths had been at work.

    Jesus has no objection to our wanting something secure. He thinks we have picked a poor location. Elsewhere he makes plain how treasure gets stored in heaven: it is given away, especially to people in need. And he adds an observation about how we work, “where your treasure is, there your heart will be also.” In that sentence the money moves first, and the heart follows along behind.

    You can test this. Buy something expensive, and see how often you think about scratches. Give to a school or a shelter, and see how you begin to listen for news of it. If you wish you cared more about the things God cares about, there is no need to wait for the feeling. Send a little treasure ahead, and your heart will go looking for it.
  actionStep: >-
    Give a small amount, or set aside something useful, for a cause you would like to care about more.
  promptId: growth-30

- date: 11-10
  title: Grass, Flowers, and a Promise
  passageRef: Isaiah 40:6-8
  passageText: "The voice of one saying, “Cry!” One said, “What shall I cry?” “All flesh is like grass, and all its glory is like the flower of the field. The grass withers, the flower fades, because Yahweh’s breath blows on it. Surely the people are like grass. The grass withers, the flower fades; but the word of our God stands forever.”"
  reflection: |
    A voice tells the prophet to cry out, and he asks what there is to say. He is being sent to people in exile who have watched everything solid disappear: their king, their temple, their homes. The first part of the message only confirms what they know. People are like grass, and their finest achievements are like the wildflowers that cover a hillside until the hot wind comes.

    How can this belong in a chapter that begins with comfort? For one thing, “All flesh” includes Babylon. The empire that looks so permanent is grass as well. For another, the exiles’ own faithfulness had withered, and if their future depended on it they had no future. But God has just said that they are pardoned and that he is coming to bring them home, and “the word of our God stands forever.” That promise is made of different material from everything else in view.

    Your energy will rise and fade, and so will your resolutions and your feelings about God. It is their nature, and it needn’t alarm you. What he has said about you was not based on any of them, and it will be there when you wake up tomorrow.
  actionStep: >-
    Find a leaf or a blade of grass and lay it in a Bible or a notebook. Beside it, copy one promise of God that you want to keep.
  promptId: scripture-01

- date: 11-11
  title: Plans Written in Pencil
  passageRef: James 4:13-15
  passageText: "Come now, you who say, “Today or tomorrow let’s go into this city, and spend a year there, trade, and make a profit.” Whereas you don’t know what your life will be like tomorrow. For what is your life? For you are a vapor that appears for a little time, and then vanishes away. For you ought to say, “If the Lord wills, we will both live, and do this or that.”"
  reflection: |
    James has overheard some merchants talking, and he repeats their plan back to them. They have settled the departure date, the city, the length of the stay, and the profit. It is a perfectly good plan, except that it assumes a whole year, and they cannot vouch for tomorrow. A life, he reminds them, is “a vapor that appears for a little time.”

    He doesn’t tell them to give up planning. His corrected version still ends with doing “this or that.” He only puts a few words in front: “If the Lord wills.” Said thoughtlessly, they are a verbal habit. Meant, they admit that even being alive next week will be a gift, and that the calendar belongs to someone else.

    James is speaking to the overconfident, but his words are a kindness to worriers too. Worry makes its own detailed forecasts. It announces that tomorrow we will go to such a place and it will all go wrong, and it knows no more than the merchants did. You are not in charge of the future in either direction. It rests with the Lord, whom James describes in the next chapter as full of compassion and mercy.
  actionStep: >-
    Open your calendar and read through the next seven days. Over each plan, welcome or dreaded, say, “If the Lord wills.”
  promptId: growth-06

- date: 11-12
  title: Something Worth Boasting About
  passageRef: Jeremiah 9:23-24
  passageText: "Yahweh says, “Don’t let the wise man glory in his wisdom. Don’t let the mighty man glory in his might. Don’t let the rich man glory in his riches. But let him who glories glory in this, that he has understanding, and knows me, that I am Yahweh who exercises loving kindness, justice, and righteousness in the earth, for I delight in these things,” says Yahweh."
  reflection: |
    The things people were proud of in Jeremiah’s Jerusalem would still make a good introduction at a party. The city had its clever advisers, its soldiers, and its comfortable households, and all of them felt fairly safe. Jeremiah knew that an invasion was coming against which none of it would help. Just before these verses, he has been calling for the mourners.

    God does not forbid boasting altogether. He seems to understand that we need something to be glad about and to rest our weight on. So he offers a replacement: let a person glory in this, “that he has understanding, and knows me.” And in case we should turn that into one more accomplishment, he says what we will find when we know him. He practices “loving kindness, justice, and righteousness in the earth,” and he delights in them.

    To know someone well is to know what delights them. Now you know what makes God glad, and you can share in it without any credentials at all. A person who has lost a career, or whose memory is failing, can still be loved by this God and be kind to the one who brings lunch.
  actionStep: >-
    Introduce yourself to God aloud without mentioning your work, your abilities, or anything you own. Then ask him for a chance to be kind or fair today.
  promptId: growth-21

- date: 11-13
  title: When the Sky Wears Out
  passageRef: Psalm 102:25-28
  passageText: "Of old, you laid the foundation of the earth. The heavens are the work of your hands. They will perish, but you will endure. Yes, all of them will wear out like a garment. You will change them like a cloak, and they will be changed. But you are the same. Your years will have no end. The children of your servants will continue. Their offspring will be established before you."
  reflection: |
    The heading of Psalm 102 calls it the prayer of someone afflicted and overwhelmed. Its writer has been forgetting to eat. He lies awake feeling like a lone bird on a roof, and he fears that he will die with his life half lived. These closing lines are where he ends up, with none of that yet resolved.

    He looks at the most durable things he can think of, the ground and the sky, and sees that even they are wearing thin, like a coat at the elbows. One day God will change them as easily as a person changes clothes. “But you are the same.” It might have been a bitter thought, that God has endless years and he has so few. He finds shelter in it instead. If God remains, then “The children of your servants will continue.” Someone will be there to look after the people he has to leave.

    Change is tiring, even when it is ordinary. Neighbors move, bodies age, and a familiar street is suddenly full of stores you don’t know. The God you speak to today is the one who heard your very first prayer, and he has lost none of his interest.
  actionStep: >-
    Pick up a piece of clothing that has worn thin. As you fold it, tell God about one change you are finding hard, and end with, “But you are the same.”
  promptId: scripture-03

- date: 11-14
  title: Known Before We Know
  passageRef: 1 Corinthians 13:11-13
  passageText: "When I was a child, I spoke as a child, I felt as a child, I thought as a child. Now that I have become a man, I have put away childish things. For now we see in a mirror, dimly, but then face to face. Now I know in part, but then I will know fully, even as I was also fully known. But now faith, hope, and love remain—these three. The greatest of these is love."
  reflection: |
    The Christians in Corinth were proud of how much they knew. They had eloquent speakers and dramatic spiritual gifts, and they were using them to rank one another. Paul’s chapter on love was written for that quarrel. Near its end he tells them, including himself, that the best of our present knowledge is like a child’s talk. It is right for now, and we will outgrow it.

    We see “in a mirror, dimly,” he says. A mirror then was polished metal, and however well it was made, it could not compare with having the person in front of you. One day we will see face to face. But the dimness is all on our side. Paul expects to know “even as I was also fully known.” God already sees him with perfect clarity, and has loved him all along.

    So you can afford to have unanswered questions, and to be wrong about some things, as you surely are. You can hold an argument more loosely than you hold the person you are arguing with. Our explanations will someday be put away like baby shoes, while the love you practice today is something you will still be doing then.
  actionStep: >-
    Look in a mirror for a moment and say, “God knows me fully and loves me.” Then say the same of someone you disagree with, by name.
  promptId: journey-27

# The King and his kingdom
- date: 11-15
  title: Lift Up Your Heads, You Gates
  passageRef: Psalm 24:7-10
  passageText: "Lift up your heads, you gates! Be lifted up, you everlasting doors, and the King of glory will come in. Who is the King of glory? Yahweh strong and mighty, Yahweh mighty in battle. Lift up your heads, you gates; yes, lift them up, you everlasting doors, and the King of glory will come in. Who is this King of glory? Yahweh of Armies is the King of glory!"
  reflection: |
    This part of Psalm 24 needs two voices. Picture a procession arriving at Jerusalem, perhaps carrying the ark of the covenant. Someone outside shouts to the gates to lift up their heads, as though the tallest doorway in the city were too low for the one about to enter. From inside comes the gatekeeper’s challenge: “Who is the King of glory?” The answer is roared back. Then they do the whole thing again, apparently for the joy of it.

    The psalm began by declaring that the earth and everything in it belongs to God. He hardly needs anyone to unlock a door. Yet he comes to one particular city and is announced, and its people get to take part in welcoming him. He is called “strong and mighty” by those who remember being slaves with no army, and having someone fight for them.

    We often make our expectations of God about the height of our recent experience, and then wonder why prayer feels cramped. A discouraged person even looks like those gates, head down and shut. Let the psalm call out to you as it did to them. The one arriving is greater than you have allowed for, and he is glad to come in.
  actionStep: >-
    Stand at your front door, lift your head, and read the passage aloud. Ask the King of glory to be at home in this place.
  promptId: scripture-10

- date: 11-16
  title: After the Beasts, a Human Face
  passageRef: Daniel 7:13-14
  passageText: "I saw in the night visions, and behold, there came with the clouds of the sky one like a son of man, and he came even to the ancient of days, and they brought him near before him. Dominion was given him, and glory, and a kingdom, that all the peoples, nations, and languages should serve him. His dominion is an everlasting dominion, which will not pass away, and his kingdom that which will not be destroyed."
  reflection: |
    Daniel’s dream begins as a nightmare. Four beasts climb out of a churning sea, one after another, and the last has iron teeth and tramples whatever it does not eat. He is told that they are kingdoms. Having been carried off by one empire as a boy, he knows how accurate the picture is. Power, as he has met it, behaves like a predator.

    Then thrones are set in place, the Ancient of Days takes his seat, and someone new approaches. After all the horns and claws, he is “one like a son of man.” He has a human face. The beasts fought for their dominion, but his is given to him, and it is the only one that “will not pass away.” Centuries later, standing as a prisoner before the high priest, Jesus applied these words to himself.

    The news can feel like the first half of Daniel’s dream, one monster following the next. Daniel himself woke pale and troubled, so there is no shame in being shaken. But he had been shown who holds the world in the end. We know that person’s character: he welcomed children, and he washed his friends’ feet.
  actionStep: >-
    Before you next read the news, pause and say, “His kingdom will not pass away.” Pray for the people in the first story you see.
  promptId: journey-28

- date: 11-17
  title: A King Without Soldiers
  passageRef: John 18:36-37
  passageText: "Jesus answered, “My Kingdom is not of this world. If my Kingdom were of this world, then my servants would fight, that I wouldn’t be delivered to the Jews. But now my Kingdom is not from here.” Pilate therefore said to him, “Are you a king then?” Jesus answered, “You say that I am a king. For this reason I have been born, and for this reason I have come into the world, that I should testify to the truth. Everyone who is of the truth listens to my voice.”"
  reflection: |
    Pilate has one practical question about the prisoner in front of him: is he a threat? A king means followers, and followers mean swords. Jesus answers by pointing to something Pilate can check for himself. Nobody is storming the building. “If my Kingdom were of this world, then my servants would fight.” One of them did try, a few hours earlier in the garden, and Jesus told him to put the sword away.

    When he says that his kingdom is “not from here,” he is telling Pilate where it gets its power. It has everything to do with this world; he says that he came into the world on purpose. But it advances by means a governor would hardly recognize. The king tells the truth, and people who love the truth know his voice and come. Bound and bruised, he is the calmest person in the story, and he seems to be offering his judge a chance to listen.

    We are often tempted to defend good things by the other kingdom’s methods, with a little exaggeration or a cutting remark. Jesus declined that help even to save his life. You can say what is true as plainly and kindly as you are able, and leave the winning to him.
  actionStep: >-
    Think of a disagreement you are in. Put your side into one sentence that is strictly true and has no sting in it, and pray for the other person.
  promptId: growth-19

- date: 11-18
  title: David Sits Down
  passageRef: 2 Samuel 7:18-21
  passageText: "Then David the king went in, and sat before Yahweh; and he said, “Who am I, Lord Yahweh, and what is my house, that you have brought me this far? This was yet a small thing in your eyes, Lord Yahweh; but you have spoken also of your servant’s house for a great while to come; and this among men, Lord Yahweh! What more can David say to you? For you know your servant, Lord Yahweh. For your word’s sake, and according to your own heart, you have worked all this greatness, to make your servant know it.”"
  reflection: |
    David has just had a generous offer turned down. Settled at last in his cedar palace, he had proposed to build a house for God. The reply came through the prophet Nathan: God had never asked for one, and he intended instead to build a house for David, a royal line that would last forever. The man who came with a gift is leaving with a far larger one.

    So the king “went in, and sat before Yahweh.” We usually see David on the move, fighting or fleeing or dancing. Now he just sits, thinking perhaps of the sheep pastures and the caves, and asks, “Who am I, Lord Yahweh, and what is my house, that you have brought me this far?” The great songwriter admits that he has run out of things to say. He can find no explanation for it all except God’s own heart.

    For capable people, receiving is often harder than serving. We would prefer to have a project for God, and we feel lost when one is taken out of our hands. If that has happened to you, it may be a good time to sit down and look at how far you have been brought.
  actionStep: >-
    Sit for three minutes with empty hands. Think back to where you were ten years ago, and tell God, “You have brought me this far.”
  promptId: journey-11

- date: 11-19
  title: The King With an Open Hand
  passageRef: Psalm 145:13-16
  passageText: "Your kingdom is an everlasting kingdom. Your dominion endures throughout all generations. Yahweh is faithful in all his words, and loving in all his deeds. Yahweh upholds all who fall, and raises up all those who are bowed down. The eyes of all wait for you. You give them their food in due season. You open your hand, and satisfy the desire of every living thing."
  reflection: |
    What does the ruler of an everlasting kingdom do all day? Psalm 145 has been piling up words like glory, majesty, and dominion, and now it describes the work. This king picks up people who have fallen over, and he serves meals. “Yahweh upholds all who fall, and raises up all those who are bowed down.”

    The picture that follows will be familiar to anyone who has fed animals. Every head turns, and every eye is on the hand. David imagines the whole living world like that, from cattle to sparrows to kings, all equally dependent and all looking the same way. And God, with no strain and no reluctance, opens his hand. The psalm knows about need, or it would not mention falling and waiting. It insists that what God is like, at heart, is generous.

    Earthly rulers are mostly reached by the well connected. In this kingdom, being bowed down is what brings you to the king’s attention. If you have stumbled lately, or are bent under something heavy, you are at the center of his daily business. And where a neighbor is still waiting for food, his hand may open through yours.
  actionStep: >-
    At your next meal, hold your hands open for a moment before you eat. Give thanks, and pick one item from your shelves to give to someone who needs it.
  promptId: gratitude-05

- date: 11-20
  title: Every Tear, One by One
  passageRef: Revelation 21:3-5
  passageText: "I heard a loud voice out of heaven saying, “Behold, God’s dwelling is with people, and he will dwell with them, and they will be his people, and God himself will be with them as their God. He will wipe away every tear from their eyes. Death will be no more; neither will there be mourning, nor crying, nor pain, any more. The first things have passed away.” He who sits on the throne said, “Behold, I am making all things new.” He said, “Write, for these words of God are faithful and true.”"
  reflection: |
    At the end of the Bible, the traffic runs downward. John sees a city coming out of heaven to earth, and a loud voice explains what it means: “God’s dwelling is with people.” This is what God has been after since he walked in the garden, through the tent in the wilderness and the temple and the child in Bethlehem. At last he moves in for good.

    His first act there is surprisingly small. “He will wipe away every tear from their eyes.” He could presumably abolish crying by decree, but wiping a face has to be done up close, and one person at a time. It suggests that people will arrive with the tears still on them, and that he will know what each was for. Then death itself is gone, and pain with it. John, exiled on an island and writing to churches under pressure, is told to get this down, because it can be relied on.

    “I am making all things new,” God says, and that includes the things you have had to give up on. You don’t need to pretend that they no longer hurt. The ache you feel when something is not as it should be is one that God means to answer.
  actionStep: >-
    Name three things that you long to see gone from the world. After each, pray, “Lord, make all things new.”
  promptId: scripture-25

# A thankful heart
- date: 11-21
  title: A Talk With Your Own Soul
  passageRef: Psalm 103:1-5
  passageText: "Praise Yahweh, my soul! All that is within me, praise his holy name! Praise Yahweh, my soul, and don’t forget all his benefits, who forgives all your sins, who heals all your diseases, who redeems your life from destruction, who crowns you with loving kindness and tender mercies, who satisfies your desire with good things, so that your youth is renewed like the eagle’s."
  reflection: |
    David begins this psalm by talking to himself. “Praise Yahweh, my soul!” It sounds as though his soul needed a nudge, the way you might rouse someone who has dozed off in a chair. He doesn’t wait to feel thankful. He has identified the trouble, which is that he forgets, and he sets about treating it with a list.

    Forgiveness comes first. Then he recalls the times he was sick and got up again, and the times his life was headed for ruin and was pulled back. He has been crowned, he says, with “loving kindness and tender mercies,” and he has had so many good things that he feels young. This is a grateful man’s testimony, and it should never be turned into a reproach to someone who is still ill. The same psalm says that we all fade like grass. Every healing we do receive is God’s gift, and a taste of the complete one to come.

    You already talk to yourself for much of the day, and a good deal of it may be a recital of problems. Troubles tend to remind us of themselves. Benefits wait politely to be remembered, so someone has to bring them up.
  actionStep: >-
    Address yourself by name, out loud, and say, “Don’t forget.” Then count off five of God’s kindnesses to you on your fingers.
  promptId: gratitude-14

- date: 11-22
  title: The One Who Turned Back
  passageRef: Luke 17:15-19
  passageText: "One of them, when he saw that he was healed, turned back, glorifying God with a loud voice. He fell on his face at Jesus’ feet, giving him thanks; and he was a Samaritan. Jesus answered, “Weren’t the ten cleansed? But where are the nine? Were there none found who returned to give glory to God, except this foreigner?” Then he said to him, “Get up, and go your way. Your faith has healed you.”"
  reflection: |
    Ten men with leprosy had called to Jesus from a distance, and he had sent them to show themselves to the priests. Somewhere along the road their skin cleared. It is easy to understand the nine who kept going. They were doing as they had been told, and beyond the priests lay homes and families they had not touched in a long time. No doubt they felt grateful.

    One man turned around. He was a Samaritan, an outsider even among outcasts, and he put off getting his life back for as long as it took to go and say thank you. He did it loudly, face down in the road. Earlier he had been obliged to shout from far away; now he was at Jesus’ feet. All ten were cleansed, and nobody’s cure was taken back, but only this one got to be near the person who had done it.

    When something we have dreaded turns out well, relief carries us straight on to the next concern. The test result comes back clear or the money arrives, and by evening we are worrying about something else. Jesus’ question, “But where are the nine?” shows that he would have liked to see them again.
  actionStep: >-
    Recall something you were anxious about a month ago that has since eased. Go back to Jesus now and thank him for it in detail.
  promptId: gratitude-06

- date: 11-23
  title: A Stone Called Ebenezer
  passageRef: 1 Samuel 7:10-12
  passageText: "As Samuel was offering up the burnt offering, the Philistines came near to battle against Israel; but Yahweh thundered with a great thunder on that day on the Philistines, and confused them; and they were struck down before Israel. The men of Israel went out of Mizpah, and pursued the Philistines, and struck them, until they came under Beth Kar. Then Samuel took a stone, and set it between Mizpah and Shen, and called its name Ebenezer, saying, “Yahweh helped us until now.”"
  reflection: |
    Israel had gathered at Mizpah to confess its sins, and was in no condition to fight. After twenty years of drifting, the people had finally put away their idols. The Philistines heard of the assembly and saw an opportunity. Samuel was still in the middle of the offering when they attacked, and all the frightened people could do was beg him to keep praying. God answered with thunder.

    Afterward Samuel set up a stone and gave it a name, explaining, “Yahweh helped us until now.” The name would have stung a little. Years before, at a place also called Ebenezer, Israel had suffered a terrible defeat and lost the ark of God. Samuel’s words take in the whole road, the shameful stretch included, and say that God’s help has brought them along all of it.

    The words “until now” make a modest claim. They offer no forecast, and you can say them even when you are too anxious to say much about the future. You have come through every day so far, including some you thought you couldn’t. Samuel used a stone because he knew that the next time an army appeared, people would need something to look at.
  actionStep: >-
    Find a pebble or another small object, and put it where you will see it daily. As you set it down, say, “God has helped me this far.”
  promptId: journey-03

- date: 11-24
  title: Thanks in Everything
  passageRef: 1 Thessalonians 5:16-18
  passageText: "Always rejoice. Pray without ceasing. In everything give thanks, for this is the will of God in Christ Jesus toward you."
  reflection: |
    Three of the shortest instructions in the Bible come with the largest possible scope: always, without ceasing, in everything. They could sound like the advice of someone who has had an easy life. But Paul had been run out of Thessalonica by a mob, and the church he is writing to had been harassed ever since and had recently buried some of its members.

    One small word deserves care. He says, “In everything give thanks,” and that does not oblige you to call an evil thing good or to be grateful for cruelty. It means that there is no situation so bad that Christ is missing from it, and so there is always something to give thanks for while you are there. Likewise, unceasing prayer can hardly mean unceasing words, since Paul worked long hours with his hands. Think of two friends on a long drive, who talk, fall silent, and pick up again without needing to say hello.

    The instructions were also given to a whole congregation. On a day when you cannot rejoice, someone else is holding that note, and you will do the same for them. Begin with whatever thanks you can honestly manage from where you are.
  actionStep: >-
    Choose something you do many times a day, such as washing your hands. The next three times, thank God for one thing within sight.
  promptId: growth-16

- date: 11-25
  title: Eat, Be Full, and Bless
  passageRef: Deuteronomy 8:7-10
  passageText: "For Yahweh your God brings you into a good land, a land of brooks of water, of springs, and underground water flowing into valleys and hills; a land of wheat, barley, vines, fig trees, and pomegranates; a land of olive trees and honey; a land in which you shall eat bread without scarcity, you shall not lack anything in it; a land whose stones are iron, and out of whose hills you may dig copper. You shall eat and be full, and you shall bless Yahweh your God for the good land which he has given you."
  reflection: |
    Imagine hearing this after forty years of manna. Moses is speaking to people who grew up in the desert, and he describes the land ahead like a man reading out a menu: wheat and barley, grapes and figs, pomegranates, olives, honey. He starts with the water, three different kinds of it. Some of his listeners have probably never picked a piece of fruit.

    God plainly wants them to enjoy it. “You shall eat and be full,” Moses says, without a trace of disapproval, “and you shall bless Yahweh your God.” The blessing here comes after the meal, and Jewish households still give thanks at that point because of this verse. Moses goes on to explain why the timing matters. Hungry people remember God without much prompting. It is when they are full, with good houses and growing herds, that they will begin to think they did it all themselves.

    We may be more practiced at praying through need than at praying through contentment. When things go well, the conversation lapses. So take the good meal, the warm shower, or the paid bill with real pleasure, and let that moment of satisfaction be your cue to speak.
  actionStep: >-
    Say grace after your next meal. Name each food you ate, and thank God for the soil, the water, and the people it came from.
  promptId: gratitude-04

- date: 11-26
  title: The Father of Lights
  passageRef: James 1:16-18
  passageText: "Don’t be deceived, my beloved brothers. Every good gift and every perfect gift is from above, coming down from the Father of lights, with whom can be no variation, nor turning shadow. Of his own will he gave birth to us by the word of truth, that we should be a kind of first fruits of his creatures."
  reflection: |
    “Don’t be deceived,” James writes, and the deception he has in mind concerns the character of God. His readers are going through trials, and some have begun to suspect that God is setting traps for them, dangling temptations to see whether they will fall. James denies it flatly. If you want to know what comes from God, look at the good things. Every one of them is his.

    He calls God “the Father of lights,” the maker of sun, moon, and stars. Those lights are lovely, but they don’t hold still. The sun sets, the moon thins, and shadows creep around the yard all day. Their maker has no such phases. There is no dark side of him that might swing toward you next. Even our new life began “Of his own will,” simply because he wanted us.

    Anyone who has lived with an unpredictable person knows the habit of checking the mood before speaking, and of distrusting a gift because of what may follow it. It is easy to carry that habit into prayer. You can begin, slowly, to put it down. The kindness you received yesterday had no hook in it, and God is the same this morning.
  actionStep: >-
    Each time you switch on a light today, name one good gift. Start now with the nearest lamp.
  promptId: gratitude-01

- date: 11-27
  title: Water From the Wells
  passageRef: Isaiah 12:2-5
  passageText: "“Behold, God is my salvation. I will trust, and will not be afraid; for Yah, Yahweh, is my strength and song; and he has become my salvation.” Therefore with joy you will draw water out of the wells of salvation. In that day you will say, “Give thanks to Yahweh! Call on his name. Declare his doings among the peoples. Proclaim that his name is exalted! Sing to Yahweh, for he has done excellent things! Let this be known in all the earth!”"
  reflection: |
    Isaiah gives his people a song of thanks before they have anything to sing it about. The chapters leading up to it are full of failed kings and Assyrian armies. But he has seen a rescue coming, and he hands out the words in advance: “In that day you will say.” Part of the lyric is secondhand. The line about God being “my strength and song” was first sung on the shore of the sea, with Egypt just behind.

    In the middle he puts a picture from daily life: “with joy you will draw water out of the wells of salvation.” Nobody in that dry country went to the well just once. You went every day, with an empty jar, and there was no embarrassment in needing more. The well was also where you met your neighbors and heard the news, so it is natural that the song moves straight on to telling others what God has done.

    Yesterday’s trust may have run out by this morning. That is how jars are, and it says nothing against the well. Come back and let the bucket down again. And if you find the water good, mention it to someone.
  actionStep: >-
    Play or sing one song of thanks to God. Then send it to someone, with a line about why it helps you.
  promptId: gratitude-13

# Toward Advent, keeping watch
- date: 11-28
  title: On the Ramparts
  passageRef: Habakkuk 2:1-3
  passageText: "I will stand at my watch, and set myself on the ramparts, and will look out to see what he will say to me, and what I will answer concerning my complaint. Yahweh answered me, “Write the vision, and make it plain on tablets, that he who runs may read it. For the vision is yet for the appointed time, and it hurries toward the end, and won’t prove false. Though it takes time, wait for it; because it will surely come. It won’t delay.”"
  reflection: |
    Having said everything he has to say to God, Habakkuk climbs the city wall to wait for a reply. His complaint was a strong one. Why does God stay silent while the violent swallow up people better than themselves? Taking up a lookout’s post shows that he really expects an answer, and is prepared to be changed by it.

    The answer begins with an instruction to write it down, large and clear. You only do that with a message that will have to last. God tells him that justice has an “appointed time,” and then says two things that seem not to fit: “Though it takes time, wait for it,” and, “It won’t delay.” It will feel slow to Habakkuk, and it will arrive when it should. God acknowledges both, so the prophet need not think that something has gone wrong when the days drag.

    Around this time of year the church turns toward Advent, its long practice in keeping watch. You can enter it with your complaints unresolved. Bring the question you most want answered, and then stay a little while, facing the direction from which help will come.
  actionStep: >-
    Write “It will surely come” in large letters, and put the note where you will pass it during the weeks before Christmas.
  promptId: growth-02

- date: 11-29
  title: Dressed Before Dawn
  passageRef: Romans 13:11-12
  passageText: "Do this, knowing the time, that it is already time for you to awaken out of sleep, for salvation is now nearer to us than when we first believed. The night is far gone, and the day is near. Let’s therefore throw off the deeds of darkness, and let’s put on the armor of light."
  reflection: |
    Paul writes like someone knocking on a bedroom door. It is still dark outside, and the sleeper would swear that it is the middle of the night, but Paul has looked at the clock. “The night is far gone, and the day is near.” Since Christ rose, the world has been in that last hour before sunrise, and every day that passes brings his coming closer than it was “when we first believed.”

    People who get up early dress for a day they cannot see yet. That is what Paul asks of the Christians in Rome. He has just been telling them to love their neighbors, and he goes on to name what should be left on the floor with the nightclothes. Drunkenness is on the list, and so, just as seriously, are quarreling and jealousy. In their place he offers “the armor of light,” which two verses later turns out to be Christ himself.

    Much of what we regret is done in a kind of drowse, as we scroll or snap or nurse a grievance without ever quite deciding to. Waking up can be as simple as catching yourself at it and remembering what time it is. Good news is on its way, and you will want to be up for it.
  actionStep: >-
    Lay out what you will wear tomorrow. As you do, name one habit you want to take off, and ask Christ to clothe you with his light.
  promptId: growth-22

- date: 11-30
  title: More Than Watchmen
  passageRef: Psalm 130:5-8
  passageText: "I wait for Yahweh. My soul waits. I hope in his word. My soul longs for the Lord more than watchmen long for the morning, more than watchmen for the morning. Israel, hope in Yahweh, for there is loving kindness with Yahweh. Abundant redemption is with him. He will redeem Israel from all their sins."
  reflection: |
    The last hours of a night watch are the longest. The guard on the wall is cold, his eyes ache, and he keeps glancing east. The psalmist says that his soul longs for the Lord more than that, and then he says it over again, “more than watchmen for the morning,” as a tired person does. You can feel the time passing in the line.

    This psalm began in the depths, with a cry from someone who knew that he could not stand if God kept a record of sins. He has remembered that God forgives, and now he is waiting for that mercy to reach him like daylight. The comparison is well chosen. A watchman can do nothing to hurry the sun, and he also has no doubt that it is coming. He has never yet worked a night that didn’t end.

    While it is still dark, the psalmist turns and calls to everyone else: “hope in Yahweh,” for “Abundant redemption is with him.” He has not waited to feel better before encouraging them. You may be partway through a long night of your own, and still be just the person to tell another watcher that there will be mercy enough for you both.
  actionStep: >-
    Pray for the people who will be awake tonight: nurses, drivers, guards, and anyone who cannot sleep. If you know one, send a kind word.
  promptId: journey-28
