# Teach us to pray
- date: 02-01
  title: Shut the Door
  passageRef: Matthew 6:6-8
  passageText: "But you, when you pray, enter into your inner room, and having shut your door, pray to your Father who is in secret, and your Father who sees in secret will reward you openly. In praying, don’t use vain repetitions, as the Gentiles do; for they think that they will be heard for their much speaking. Therefore don’t be like them, for your Father knows what things you need, before you ask him."
  reflection: |
    Before Jesus gives his followers any words to pray, he tells them to shut a door. He has been describing people who like to pray on street corners, where they will be admired, and he points the other way, to an “inner room” with no audience. In a crowded village house that may have meant the place where the food was stored. The Father is already in there, among the jars.

    With the door closed, one more performance remains possible, the one we put on for God. Some people in Jesus’ day piled up words in the hope of getting a god’s attention, as if enough of them would tip the scale. Jesus has no objection to praying long or asking again; he did both himself. What he removes is the fear that we must talk our way into being heard. “Your Father knows what things you need, before you ask him.”

    Why ask at all, then? For the same reason you tell your troubles to a close friend who has already guessed them. The telling brings you together. So find whatever privacy your life allows, even if it is a stairwell or a parked car, and be as brief and plain as you like.
  actionStep: >-
    Go somewhere you can close a door. Tell your Father what you need in ten words or fewer, and stay one minute longer.
  promptId: journey-12

- date: 02-02
  title: Borrowing Jesus’ Words
  passageRef: Matthew 6:9-13
  passageText: "Pray like this: ‘Our Father in heaven, may your name be kept holy. Let your Kingdom come. Let your will be done on earth as it is in heaven. Give us today our daily bread. Forgive us our debts, as we also forgive our debtors. Bring us not into temptation, but deliver us from the evil one. For yours is the Kingdom, the power, and the glory forever. Amen.’"
  reflection: |
    You can say the whole prayer Jesus taught in about half a minute, and spend a lifetime growing into it. He gives it straight after warning against wordiness, so its shortness is part of the gift. Nobody need be stuck for something to say.

    It starts by turning us toward God: his name, his kingdom, his will. Whatever we came in fretting about is set down for a moment inside something much larger. Then, with no embarrassment at the change of subject, it asks for bread. The Father who rules heaven is interested in lunch. He also knows that we will need forgiving as regularly as we need feeding, that we will have others to forgive, and that some tests would be too much for us.

    Look for the words I and my, and you will find neither. Even alone in your room, you say “Our Father” and ask for “our daily bread.” You are praying alongside Christians whose languages you will never learn, and on behalf of people whose cupboards are emptier than yours. On days when you can barely mean the words, the rest of the family is saying them with you.
  actionStep: >-
    Say the Lord’s Prayer aloud, pausing after each line. Wherever it says “us” or “our,” picture one particular person with you.
  promptId: scripture-19

- date: 02-03
  title: Hannah Pours It Out
  passageRef: 1 Samuel 1:15-18
  passageText: "Hannah answered, “No, my lord, I am a woman of a sorrowful spirit. I have not been drinking wine or strong drink, but I poured out my soul before Yahweh. Don’t consider your servant a wicked woman; for I have been speaking out of the abundance of my complaint and my provocation.” Then Eli answered, “Go in peace; and may the God of Israel grant your petition that you have asked of him.” She said, “Let your servant find favor in your sight.” So the woman went her way and ate; and her facial expression wasn’t sad any more."
  reflection: |
    Hannah prayed so hard that the priest thought she was drunk. For years she had longed for a child, and for years her husband’s other wife had taunted her about it. Her husband loved her and could not understand why that was not enough. At Shiloh she finally left the table, went to the sanctuary and wept, her lips moving without a sound.

    Being scolded at that moment might have crushed her. She stands up for herself with dignity. “I poured out my soul before Yahweh,” she explains, and she is candid about what was in it: sorrow, “complaint” and “provocation.” She had not strained out the bitter parts first. Eli, corrected, sends her away with a blessing.

    Then she goes and has something to eat, and her face is different. Samuel will be born in time, but on this day she is no more pregnant than when she came. Her story gives no guarantee that each longing will be met as hers was. It does show what can happen when a grief that has been carried alone is at last told in full to God. You can give him the unedited version too.
  actionStep: >-
    Set a timer for three minutes and tell God about a longing without tidying it up. Afterward, have something to eat or drink.
  promptId: scripture-20

- date: 02-04
  title: Lay It Out and Watch
  passageRef: Psalm 5:1-3
  passageText: "Give ear to my words, Yahweh. Consider my meditation. Listen to the voice of my cry, my King and my God; for I pray to you. Yahweh, in the morning you will hear my voice. In the morning I will lay my requests before you, and will watch expectantly."
  reflection: |
    David asks God to listen to three different things: his words, his half-formed thoughts and his cry. Between them they cover most of what a person wakes up with. The rest of the psalm reveals what is on his mind. People are telling lies, he has enemies waiting for him to stumble, and he needs to be shown a straight path through the day.

    He has a settled time for dealing with this. “In the morning I will lay my requests before you,” he says, like a worker spreading out the day’s materials on a bench. Before he hears from anyone else, he puts each matter in front of his King. And then he adds that he “will watch expectantly.”

    That last step is the one we tend to skip. We pray about a difficult meeting, it goes better than we feared, and we think no more about it. By evening we could hardly say what we asked. David goes out like someone who has sent a message and is listening for the reply. The answer may be slow, or different from the request, but a person who is watching will catch kindnesses that others walk past.
  actionStep: >-
    List three requests for the next twenty-four hours. Set a reminder to reread them then and look for what God has done.
  promptId: gratitude-06

- date: 02-05
  title: Eggs and Scorpions
  passageRef: Luke 11:9-13
  passageText: "I tell you, keep asking, and it will be given you. Keep seeking, and you will find. Keep knocking, and it will be opened to you. For everyone who asks receives. He who seeks finds. To him who knocks it will be opened. Which of you fathers, if your son asks for bread, will give him a stone? Or if he asks for a fish, he won’t give him a snake instead of a fish, will he? Or if he asks for an egg, he won’t give him a scorpion, will he? If you then, being evil, know how to give good gifts to your children, how much more will your heavenly Father give the Holy Spirit to those who ask him?"
  reflection: |
    Imagine a child asking for an egg at breakfast and being handed a scorpion. The picture is so outrageous that Jesus’ listeners may well have laughed. They were no saints, as he frankly tells them, yet not one of them would play such a trick on a hungry son. How had they come to suspect that God might?

    The disciples have asked for a lesson in prayer, and Jesus knows that the main difficulty lies in what we think of the one who answers. If we half believe that God is stingy, or that he will punish an unguarded request by giving us something dreadful, we soon stop coming. So he says “keep asking,” “keep seeking,” “keep knocking,” and rests it all on the goodness of the Father behind the door. Even those who had poor fathers know what a good one should have done.

    The ending is a surprise. We are thinking about bread and fish, and Jesus says the Father will “give the Holy Spirit to those who ask him.” Some requests will go unmet for reasons we cannot see. But God’s own presence is on offer every time you knock.
  actionStep: >-
    Bring back one request you had given up on, and ask again. Then add, “Father, whatever your answer, give me your Holy Spirit.”
  promptId: scripture-21

- date: 02-06
  title: When Only a Groan Comes
  passageRef: Romans 8:26-27
  passageText: "In the same way, the Spirit also helps our weaknesses, for we don’t know how to pray as we ought. But the Spirit himself makes intercession for us with groanings which can’t be uttered. He who searches the hearts knows what is on the Spirit’s mind, because he makes intercession for the saints according to God."
  reflection: |
    “We don’t know how to pray as we ought,” writes Paul, and he includes himself. This is the apostle whose letters contain some of the finest prayers we have. He too knew what it was to face a situation so tangled or so sad that he could not tell what to ask for.

    A good deal of groaning goes on in this chapter of Romans. Creation groans like a woman in labor, waiting to be set free. Believers groan as they wait for their bodies to be redeemed. And now, astonishingly, the sound is taken up by God’s own Spirit, who pleads for us “with groanings which can’t be uttered.” The Father, who searches hearts, understands perfectly. So a prayer is being offered within you, and heard, and it is exactly the right one, at the very time you feel you have failed to pray.

    Remember this beside a hospital bed, or when you cannot decide whether to ask for something to continue or to end. You may sit before God with nothing but a name and an ache. The Spirit’s help is meant for “our weaknesses,” so you have not fallen below it.
  actionStep: >-
    Think of a situation you cannot find words for. Rest a hand on your chest, let out one long sigh, and leave the praying to the Spirit for a minute.
  promptId: journey-13

- date: 02-07
  title: As He Did Before
  passageRef: Daniel 6:10-11
  passageText: "When Daniel knew that the writing was signed, he went into his house (now his windows were open in his room toward Jerusalem) and he kneeled on his knees three times a day, and prayed, and gave thanks before his God, as he did before. Then these men assembled together, and found Daniel making petition and supplication before his God."
  reflection: |
    Daniel’s enemies could set their trap only because they knew his schedule. They had searched his work for corruption and found none. So they persuaded the king to ban prayer to anyone but himself for thirty days, confident that the old man would be at his window at the usual times.

    He was. Knowing that the decree was signed, and knowing about the lions, Daniel went home, faced the city he had been taken from in his youth, and knelt. He even “gave thanks.” The story explains his courage in four small words: “as he did before.” He had no heroic decision to work himself up to. It had been made gradually, three times a day, across decades when nothing much seemed to depend on it.

    We sometimes worry that praying at fixed times will make prayer mechanical, and on some days it will feel that way. But a habit can carry you when fear has scattered your thoughts and you have no inspiration to draw on. An unremarkable few minutes today, in the same chair as yesterday, are wearing a path that you will be able to find in the dark.
  actionStep: >-
    Choose one regular place and time for a short prayer, and set a daily reminder. Go to that place now, if you can, and thank God for one thing.
  promptId: growth-16

# What love looks like
- date: 02-08
  title: Love Around the House
  passageRef: Deuteronomy 6:4-7
  passageText: "Hear, Israel: Yahweh is our God. Yahweh is one. You shall love Yahweh your God with all your heart, with all your soul, and with all your might. These words, which I command you today, shall be on your heart; and you shall teach them diligently to your children, and shall talk of them when you sit in your house, and when you walk by the way, and when you lie down, and when you rise up."
  reflection: |
    Moses gives Israel the greatest of all commandments and then, almost in the same breath, starts talking about bedtime. The people are about to enter a land with many gods on offer, one for the crops and another for the rain. He tells them that the Lord is one, and so their love need not be divided up. All the heart, all the soul and all the strength can go in a single direction.

    How does anyone keep up a love that size? Moses’ answer is domestic. Keep God’s words close and let them come up in conversation, “when you sit in your house, and when you walk by the way.” Have them with you as you lie down and as you get up. Children will learn them that way, by overhearing what the adults around them really care about. Jewish households still recite these lines morning and evening, and Jesus named them when asked which commandment came first.

    Loving God with everything may sound like a feeling you would have to sustain. Here it is spread through things you were going to do anyway. You already sit, travel, sleep and wake, and he would like to be included.
  actionStep: >-
    Mention one thing from today’s reading to someone in the course of an ordinary conversation or message.
  promptId: journey-18

- date: 02-09
  title: Ruth Will Not Turn Back
  passageRef: Ruth 1:16-18
  passageText: "Ruth said, “Don’t urge me to leave you, and to return from following you, for where you go, I will go; and where you stay, I will stay. Your people will be my people, and your God my God. Where you die, I will die, and there I will be buried. May Yahweh do so to me, and more also, if anything but death parts you and me.” When Naomi saw that she was determined to go with her, she stopped urging her."
  reflection: |
    The vow so often read at weddings was first made by one widow to another on a dusty road. Naomi has buried her husband and both sons in Moab and is going home to Bethlehem with nothing. She has told her daughters-in-law, quite sensibly, to stay behind and start again. One kisses her and goes. Ruth holds on.

    She has little to gain. In Bethlehem she will be a foreigner from a distrusted nation, supporting a woman who believes that God has turned against her. Yet she freely promises everything, down to the place of her grave: “where you go, I will go.” Naomi does not even thank her. She simply “stopped urging her,” and on arriving she tells the town that she has come back empty, with Ruth standing right beside her.

    God’s kindness was already with Naomi, in a form she was too sad to recognize. Grieving people are not always rewarding company, and they may tell us not to bother. Ruth offers no explanation for the suffering and makes no attempt to cheer her up. She walks to Bethlehem, and when they get there she goes out to find them some food.
  actionStep: >-
    Message someone whose loss is no longer recent. Tell them you still remember, and that they do not need to reply.
  promptId: gratitude-09

- date: 02-10
  title: Love Began with Him
  passageRef: 1 John 4:9-12
  passageText: "By this God’s love was revealed in us, that God has sent his one and only Son into the world that we might live through him. In this is love, not that we loved God, but that he loved us, and sent his Son as the atoning sacrifice for our sins. Beloved, if God loved us in this way, we also ought to love one another. No one has seen God at any time. If we love one another, God remains in us, and his love has been perfected in us."
  reflection: |
    If you want to know what love is, John advises against starting with your own. Ours rises and falls with sleep and circumstances, and we could study it for a long time and come away discouraged. “In this is love, not that we loved God, but that he loved us.” He points to something that happened out in the open, which no mood of ours can undo. God sent his only Son, to deal with our sins and so that we might live.

    Then John sends that love sideways, toward the people next to us: “we also ought to love one another.” He is writing to a church that has been through a painful split, where fine claims about knowing God had been paired with coldness toward actual people. Nobody has seen God, he reminds them. But where Christians care for each other, the unseen God is at home, and his love arrives at what it set out to do.

    When you run short of affection for someone, straining seldom produces more. Go back and consider how you have been treated. You are only being asked to hand on what you were given.
  actionStep: >-
    Say, “God loved me first,” and think of one person you find tiring. Say, “God loved them first, too,” and send them one friendly sentence.
  promptId: gratitude-14

- date: 02-11
  title: Teaching Ephraim to Walk
  passageRef: Hosea 11:1-4
  passageText: "When Israel was a child, then I loved him, and called my son out of Egypt. They called to them, so they went from them. They sacrificed to the Baals, and burned incense to engraved images. Yet I taught Ephraim to walk. I took them by his arms; but they didn’t know that I healed them. I drew them with cords of a man, with ties of love; and I was to them like those who lift up the yoke on their necks; and I bent down to him and I fed him."
  reflection: |
    Teaching a toddler to walk is hard on the back. You shuffle along bent double, holding two small arms, ready for the next collapse. That is how God remembers his early years with Israel, whom he calls by the family name Ephraim. He brought the child out of Egypt, steadied his steps and tended his hurts. The picture shifts to a farmer easing the yoke on a tired animal, and the posture is the same: “I bent down to him and I fed him.”

    These memories come out in the middle of a heartbreak. The nation has grown up and gone after other gods, crediting them with everything it has. “They didn’t know that I healed them,” God says. Hosea does not hide the consequences that are coming. Yet a few verses later, God asks how he could ever give this child up, and finds that his compassion will not allow it.

    None of us remembers learning to walk. The care that mattered most was given before we could be aware of it, and much of God’s care is like that still. Some of what you think you managed alone, you did with his hands under your arms.
  actionStep: >-
    Walk slowly across the room or down the street, recalling one hard thing you came through. Thank God for the help you did not recognize then.
  promptId: gratitude-23

- date: 02-12
  title: Oil, Wine and Two Coins
  passageRef: Luke 10:33-37
  passageText: "“But a certain Samaritan, as he traveled, came where he was. When he saw him, he was moved with compassion, came to him, and bound up his wounds, pouring on oil and wine. He set him on his own animal, brought him to an inn, and took care of him. On the next day, when he departed, he took out two denarii, gave them to the host, and said to him, ‘Take care of him. Whatever you spend beyond that, I will repay you when I return.’ Now which of these three do you think seemed to be a neighbor to him who fell among the robbers?” He said, “He who showed mercy on him.” Then Jesus said to him, “Go and do likewise.”"
  reflection: |
    A lawyer had asked Jesus to define the word neighbor, hoping to learn where his obligations stopped. He got a story about a man lying half dead beside the Jericho road. Two respectable people have already seen him and crossed over when a third traveler appears, a Samaritan, from a people the lawyer had been raised to avoid.

    Jesus slows down here and lets us watch. The Samaritan comes close. He uses what he has in his bags, gives up his seat and loses a night to nursing a stranger. His compassion is a series of chores. In the morning he does something equally instructive: he pays the innkeeper to take over, promises to return and continues his journey. He was able to help well without doing everything himself.

    Then Jesus hands the question back, turned around. Who acted like a neighbor? The lawyer answers without using the word Samaritan: “He who showed mercy on him.” We could debate for years about who deserves our help. Meanwhile somebody is lying along the route we take every day, and we are probably already carrying something they could use.
  actionStep: >-
    Think of one person on your usual route who is having a hard time. Offer something specific, such as a meal, a ride or an errand.
  promptId: scripture-26

- date: 02-13
  title: Many Waters
  passageRef: Song of Solomon 8:6-7
  passageText: "Set me as a seal on your heart, as a seal on your arm; for love is strong as death. Jealousy is as cruel as Sheol. Its flashes are flashes of fire, a very flame of Yahweh. Many waters can’t quench love, neither can floods drown it. If a man would give all the wealth of his house for love, he would be utterly scorned."
  reflection: |
    Near the end of the Bible’s great love poem, the woman asks to be worn like a seal. A seal was a person’s signature, kept on a cord or a ring and never left lying around. After chapters of gardens, perfume and searching the streets at night, she wants to know that this will last.

    She reaches for the strongest thing she can think of and says that “love is strong as death.” The grave never gives up its claim, and neither does love. It is a fire that floods cannot put out, fierce enough to be handled with care. And it has no price. A man who turned up with his whole fortune to buy some would only show that he had no idea what it was.

    The song celebrates two human lovers, and Jews and Christians have long heard in it God’s devotion to his people as well. Whether or not romance is part of your life, you have been loved like this. Christ went down into the deep water of death for you, and the flame was still burning when he came up. It cannot be bought, so you may as well receive it.
  actionStep: >-
    Light a candle, or picture one. Name the waters that have risen in your life, and after each say, “Many waters can’t quench love.”
  promptId: gratitude-15

- date: 02-14
  title: Patient and Kind in Corinth
  passageRef: 1 Corinthians 13:4-7
  passageText: "Love is patient and is kind. Love doesn’t envy. Love doesn’t brag, is not proud, doesn’t behave itself inappropriately, doesn’t seek its own way, is not provoked, takes no account of evil; doesn’t rejoice in unrighteousness, but rejoices with the truth; bears all things, believes all things, hopes all things, and endures all things."
  reflection: |
    Paul wrote his famous lines about love to people who were getting on each other’s nerves. The Christians in Corinth were gifted, competitive and taking one another to court. At their shared meals, some ate well while others went hungry. Nearly everything he says love does not do, they had been doing.

    That is why the description is so practical. It could all be observed in a kitchen or a committee meeting. Love waits for the slow person. It can hear of someone else’s success without a pang, and it “takes no account of evil,” keeping no running total to be produced in the next argument. Because it also “rejoices with the truth,” its endurance never requires pretending that cruelty is acceptable or staying within reach of it.

    Read as a test, the passage leaves most of us failing by the second line. Read it first as a portrait of how Jesus has treated you. He has been patient for years, and he keeps no list. Then choose just one of its phrases, for one person. That is about as much as anyone can learn in a day, and the person will feel the difference.
  actionStep: >-
    Read the passage aloud with “Jesus” in place of “love.” Pick the phrase you most need to practice, and decide who will receive it today.
  promptId: growth-13

# When worry comes
- date: 02-15
  title: Birds Without Barns
  passageRef: Matthew 6:25-27
  passageText: "Therefore I tell you, don’t be anxious for your life: what you will eat, or what you will drink; nor yet for your body, what you will wear. Isn’t life more than food, and the body more than clothing? See the birds of the sky, that they don’t sow, neither do they reap, nor gather into barns. Your heavenly Father feeds them. Aren’t you of much more value than they? Which of you, by being anxious, can add one moment to his lifespan?"
  reflection: |
    The crowd on the hillside had solid reasons to worry about food and clothing. Many lived from one harvest, or one day’s wage, to the next. Jesus had grown up among such people, and he is not making light of their situation when he directs their attention to the birds.

    Birds are busy from dawn onward, so this is hardly a lesson in idleness. But they own no barns. They have no way to secure next year, and they go out each morning into a world where food has been provided. Jesus chooses his words with care: “Your heavenly Father feeds them.” He is their Maker, but he is your Father. If he attends to them, is it likely that his own children have slipped his mind?

    Worry feels like work, as though by going over a problem again we were making a payment on it. Jesus gently asks whether it has ever added “one moment” to a life. He knows that an anxious mind can seldom just be switched off, so he gives it somewhere else to look. You may need to look there many times today, and each time counts as trust.
  actionStep: >-
    Step outside or go to a window and look at the sky for two minutes. Tell your Father one practical thing you need for this day.
  promptId: growth-11

- date: 02-16
  title: A Crowd of Thoughts
  passageRef: Psalm 94:17-19
  passageText: "Unless Yahweh had been my help, my soul would have soon lived in silence. When I said, “My foot is slipping!” Your loving kindness, Yahweh, held me up. In the multitude of my thoughts within me, your comforts delight my soul."
  reflection: |
    “The multitude of my thoughts” is a fine description of three in the morning. They arrive in a crowd, all talking, and each one brings a friend. The psalmist’s were stirred up by real wrongs. He has watched the powerful crush widows and foreigners while boasting that God does not see, and he has asked who will stand up for him.

    Now he looks back at how close he came to going under. At the worst point his whole prayer was “My foot is slipping!” It contains no praise and does not even make a request. It is what anyone would shout on a loose slope. God treated it as enough, and his loving kindness caught the man’s weight.

    The comfort, when it comes, is found “in” the multitude of thoughts. They have not all gone home. God makes his way into the crowded room and sits down there, and gradually his is the voice the psalmist is listening to. You can be a person of faith and have a racing mind. There is no need to get it under control before you call out, either to God or to someone you trust.
  actionStep: >-
    Press both feet against the floor and feel it holding you. Pray, “Lord, when my foot is slipping, let your loving kindness hold me up.”
  promptId: scripture-12

- date: 02-17
  title: Peace Stands Guard
  passageRef: Philippians 4:4-7
  passageText: "Rejoice in the Lord always! Again I will say, “Rejoice!” Let your gentleness be known to all men. The Lord is at hand. In nothing be anxious, but in everything, by prayer and petition with thanksgiving, let your requests be made known to God. And the peace of God, which surpasses all understanding, will guard your hearts and your thoughts in Christ Jesus."
  reflection: |
    Paul had guards on his mind, since he was a prisoner when he wrote this letter. He did not know whether his case would end in release or execution. His readers faced opposition of their own, and two of their leading women had fallen out. Earlier he has mentioned his own distress over a sick friend, so “In nothing be anxious” comes from a man who knows the feeling.

    He gives the worry somewhere to go. Since “The Lord is at hand,” near enough to be spoken to, everything can be turned into a request. A vague dread has to become specific when you ask for something, and that alone can be a relief. Thanksgiving goes in alongside, reminding you that this is someone who has helped before.

    Paul stops short of saying that every request will be granted. He says that God’s peace “will guard your hearts and your thoughts,” like a sentry posted at the gate of a town. The people inside may still be trembling, and they are protected even so. If the fear returns ten minutes after you pray, you have done nothing wrong. Bring it again; the guard has not gone off duty.
  actionStep: >-
    Turn one worry into a single sentence beginning “Please.” Follow it with a sentence beginning “Thank you,” and say both to God.
  promptId: growth-01

- date: 02-18
  title: Jehoshaphat Has No Plan
  passageRef: 2 Chronicles 20:10-12
  passageText: "Now, behold, the children of Ammon and Moab and Mount Seir, whom you would not let Israel invade when they came out of the land of Egypt, but they turned away from them, and didn’t destroy them; behold, how they reward us, to come to cast us out of your possession, which you have given us to inherit. Our God, will you not judge them? For we have no might against this great company that comes against us. We don’t know what to do, but our eyes are on you."
  reflection: |
    Kings are supposed to have a plan, and Jehoshaphat stands up in front of his whole nation and admits that he has none. Three armies have joined forces against Judah and are already on the near side of the Dead Sea. The account says plainly that he was afraid. He has called the people to the temple, and they have come, bringing even their babies.

    His prayer sets out the facts. These are the very nations Israel once spared, and this is how they repay it. The land was God’s gift, so the problem is God’s too. Judah is hopelessly outnumbered. Having reached the end of what he knows, the king finishes: “We don’t know what to do, but our eyes are on you.” Then everyone just stands there. The answer comes through a man in the crowd, and the next day they march out with singers in front.

    We often put off praying until we have a solution for God to approve. Jehoshaphat shows that being at a loss is itself something you can bring, and that you can bring it in company. If others are looking to you for answers, it may help them to see where you look.
  actionStep: >-
    Name a problem you cannot solve. Lift your eyes from the screen and pray the king’s last sentence, then send it to someone who shares the problem.
  promptId: journey-06

- date: 02-19
  title: Asleep on the Cushion
  passageRef: Mark 4:37-41
  passageText: "A big wind storm arose, and the waves beat into the boat, so much that the boat was already filled. He himself was in the stern, asleep on the cushion, and they woke him up, and told him, “Teacher, don’t you care that we are dying?” He awoke, and rebuked the wind, and said to the sea, “Peace! Be still!” The wind ceased, and there was a great calm. He said to them, “Why are you so afraid? How is it that you have no faith?” They were greatly afraid, and said to one another, “Who then is this, that even the wind and the sea obey him?”"
  reflection: |
    Mark even mentions the cushion. With the waves coming over the side and experienced fishermen sure that they are about to drown, Jesus is in the stern with his head on it, sound asleep after a long day of teaching. The crossing had been his idea. They are in this storm because they did what he said.

    What they shout at him is more accusation than prayer: “Teacher, don’t you care that we are dying?” Fear moves quickly from the size of the waves to doubts about his heart. Jesus gets up and deals with the wind first. Only when the water is flat and everyone is safe does he ask about their faith, and he goes on teaching these same frightened men for the rest of the Gospel. They are left with a better question than the one they began with: “Who then is this?”

    A rough passage is no proof that you took a wrong turn, or that Christ has stopped caring. Some storms go on much longer than this one did. While yours lasts, remember that he is in the boat, and that he answered people who woke him rudely.
  actionStep: >-
    Tell Jesus what is coming over the side of your boat, as bluntly as you need to. Then repeat his words slowly: “Peace! Be still!”
  promptId: scripture-05

- date: 02-20
  title: Held by the Right Hand
  passageRef: Isaiah 41:10-13
  passageText: "Don’t you be afraid, for I am with you. Don’t be dismayed, for I am your God. I will strengthen you. Yes, I will help you. Yes, I will uphold you with the right hand of my righteousness. Behold, all those who are incensed against you will be disappointed and confounded. Those who strive with you will be like nothing, and shall perish. You will seek them, and won’t find them, even those who contend with you. Those who war against you will be as nothing, as a non-existent thing. For I, Yahweh your God, will hold your right hand, saying to you, ‘Don’t be afraid. I will help you.’"
  reflection: |
    Two right hands appear in this passage. One is God’s, strong enough to uphold a nation. The other belongs to a frightened people, and God has taken hold of it, as you might take a child’s at the edge of a busy road.

    The chapter opens with the whole region in alarm at the advance of a new conqueror. Craftsmen in other lands are hurrying to make idols, cheering one another on and nailing the statues down so they will not topple. Those gods have to be held up by their worshipers. Israel, small and far from home, has a God who does the holding. He tells them that the powers that now fill their horizon will one day be impossible to find, even if they go looking.

    Each time he tells them not to fear, he supplies a reason, and the reason is always himself. “I am with you.” “I am your God.” He says “I will help you” and then, a few lines later, says it again, because scared people seldom take things in the first time. He does not mind repeating it to you, either, on the way to whatever you are dreading.
  actionStep: >-
    Clasp your right hand in your left. Picture the thing you are dreading, and say God’s words aloud: “Don’t be afraid. I will help you.”
  promptId: growth-05

- date: 02-21
  title: Throw It All on Him
  passageRef: 1 Peter 5:6-7
  passageText: "Humble yourselves therefore under the mighty hand of God, that he may exalt you in due time, casting all your worries on him, because he cares for you."
  reflection: |
    The well-loved words about “casting all your worries on him” are the second half of a sentence. The first half is about humility. For Peter the two are a single movement: we take our place under God’s mighty hand by letting him have the things we cannot carry.

    His readers were scattered through Asia Minor, slandered and shut out because of their faith. They could do little to change how they were treated, and they had no idea when “due time” would come. Peter does not scold them for having worries. He assumes that they have a pile of them, and tells them where to heave it. A former fisherman would know that casting involves letting go, and that you generally have to do it more than once.

    It takes some humility to admit that a load is too heavy, especially if you are known as the dependable one. You might prefer to hand over only the large, respectable concerns and manage the silly ones yourself. But Peter says all, and the reason he gives covers every size: “because he cares for you.” God is interested in these things because he is interested in you.
  actionStep: >-
    Write each of today’s worries on its own scrap of paper, even the small ones. Toss them one at a time into a bowl, saying, “You care for me.”
  promptId: growth-14

# In the wilderness
- date: 02-22
  title: Forty Years of Sound Feet
  passageRef: Deuteronomy 8:2-4
  passageText: "You shall remember all the way which Yahweh your God has led you these forty years in the wilderness, that he might humble you, to test you, to know what was in your heart, whether you would keep his commandments or not. He humbled you, allowed you to be hungry, and fed you with manna, which you didn’t know, neither did your fathers know, that he might teach you that man does not live by bread only, but man lives by every word that proceeds out of Yahweh’s mouth. Your clothing didn’t grow old on you, neither did your foot swell, these forty years."
  reflection: |
    At the far edge of the wilderness, Moses asks the people to turn around and look at “all the way” they have come. He leaves the bad parts in. They were hungry out there, and God allowed it. The desert brought to light what was in their hearts, and much of it was unattractive. It also taught them, one morning’s manna at a time, that their lives depended on what God said.

    Then he mentions something they may never have thought about. “Your clothing didn’t grow old on you, neither did your foot swell.” Bread from heaven was hard to miss, but who notices a coat continuing to hold together? Nobody wakes up amazed at the blister they do not have. For forty years they had been cared for through things that failed to go wrong.

    It is usually too soon, in the middle of a hard stretch, to say what it means, and we should be slow to explain anyone else’s. Moses waited a long time to give this speech. When you are able to look back, though, include the undramatic mercies. Something kept you going through those days, and it was given to you.
  actionStep: >-
    Pick up a well-worn pair of shoes. Think of where they have taken you, and thank God for three things that held together along the way.
  promptId: journey-03

- date: 02-23
  title: Stones That Stayed Stones
  passageRef: Matthew 4:1-4
  passageText: "Then Jesus was led up by the Spirit into the wilderness to be tempted by the devil. When he had fasted forty days and forty nights, he was hungry afterward. The tempter came and said to him, “If you are the Son of God, command that these stones become bread.” But he answered, “It is written, ‘Man shall not live by bread alone, but by every word that proceeds out of God’s mouth.’”"
  reflection: |
    The last words Jesus heard before the wilderness were his Father’s, calling him a beloved Son. The first words of the tempter are “If you are the Son of God.” Forty days of hunger lie in between, and the suggestion sounds almost caring. Would a beloved Son be left to starve? Why not prove it, and have something to eat?

    Bread is good, and Jesus will later provide it for thousands. What he is being offered here is a way to look after himself without trusting his Father. He answers with a line from Deuteronomy, taken from Moses’ account of Israel’s forty years in the desert. Where the people had grumbled and doubted, he stands in their place and holds firm, living by “every word that proceeds out of God’s mouth.” One of those words was spoken at the Jordan, and he needs no further evidence. The stones remain stones, and for now he remains hungry.

    Temptation tends to find us when we are depleted, and it often starts from a real need. It whispers that nobody else is going to take care of us. Learn to recognize that sentence, and have a truer one ready.
  actionStep: >-
    Identify the time of day when you are most easily tempted. Set a reminder for just before it, with Jesus’ reply as the message.
  promptId: growth-22

- date: 02-24
  title: Flakes on the Desert Floor
  passageRef: Exodus 16:13-16
  passageText: "In the evening, quail came up and covered the camp; and in the morning the dew lay around the camp. When the dew that lay had gone, behold, on the surface of the wilderness was a small round thing, small as the frost on the ground. When the children of Israel saw it, they said to one another, “What is it?” For they didn’t know what it was. Moses said to them, “It is the bread which Yahweh has given you to eat. This is the thing which Yahweh has commanded: ‘Gather of it everyone according to his eating; an omer a head, according to the number of your persons, you shall take it, every man for those who are in his tent.’”"
  reflection: |
    When God’s provision arrived, nobody recognized it. The Israelites were about a month out of Egypt, hungry and already talking fondly of the meals they had eaten as slaves. God heard the grumbling and promised bread. In the morning they came out of their tents, saw something fine and flaky lying on the ground like frost, and asked each other, “What is it?”

    Moses had to tell them that they were looking at the answer. It bore no resemblance to any loaf they knew, and they would have to bend down and collect it. Each household was to take what it needed for the day. Those who tried to stockpile it found that it spoiled overnight. People who had lived under Pharaoh’s quotas were learning a new arrangement, in which there was enough for everyone and more would come tomorrow.

    We often pray with a clear picture of how the help should look. Then what turns up is small and odd: a neighbor’s offer, one decent night’s sleep, just enough patience to reach the evening. It would never last the year, and it was not meant to. Before deciding that nothing has come, look at the ground near your tent.
  actionStep: >-
    At your next meal, stop before the first bite. Name one unexpected thing that has helped you through this week, and give thanks for it.
  promptId: gratitude-05

- date: 02-25
  title: Thirst in a Dry Land
  passageRef: Psalm 63:1-4
  passageText: "God, you are my God. I will earnestly seek you. My soul thirsts for you. My flesh longs for you, in a dry and weary land, where there is no water. So I have seen you in the sanctuary, watching your power and your glory. Because your loving kindness is better than life, my lips shall praise you. So I will bless you while I live. I will lift up my hands in your name."
  reflection: |
    The heading of this psalm places David in the wilderness of Judah, where a person thinks about water all day long. He is far from home and people want him dead. With a dry mouth and a tired body, he finds that his thirst has given him a way to describe something else: “My soul thirsts for you.”

    He misses God. He remembers the sanctuary, where he once saw “your power and your glory,” and now he has only rocks to look at. Yet he never takes the longing as a sign that the relationship is over. He opens with “you are my God,” and out there, with none of the usual helps, he lifts his hands just as he would have done among the worshipers. He has discovered that God’s love is “better than life,” at a time when life is by no means certain.

    When prayer goes dry, we are apt to conclude that our faith is failing. But people who are indifferent to God do not miss him. The ache you feel is a form of love, and it can be prayed. David made one of his most beautiful songs out of it.
  actionStep: >-
    Pour a glass of water and wait a moment before drinking. Pray the psalm’s first three sentences, then drink it slowly.
  promptId: journey-15

- date: 02-26
  title: A Bowshot Away
  passageRef: Genesis 21:16-19
  passageText: "She went and sat down opposite him, a good way off, about a bow shot away. For she said, “Don’t let me see the death of the child.” She sat opposite him, and lifted up her voice, and wept. God heard the voice of the boy. The angel of God called to Hagar out of the sky, and said to her, “What troubles you, Hagar? Don’t be afraid. For God has heard the voice of the boy where he is. Get up, lift up the boy, and hold him with your hand. For I will make him a great nation.” God opened her eyes, and she saw a well of water. She went, filled the container with water, and gave the boy a drink."
  reflection: |
    The water has run out, and Hagar cannot bear to watch what comes next. She and her son have been sent away from Abraham’s camp with only what she could carry. Now she lays the boy under a shrub, walks “about a bow shot away,” and weeps. It is too far to see his face and too near to count as leaving.

    Genesis does not record a prayer from either of them, only crying. Still, “God has heard the voice of the boy where he is.” He is outside the camp, cut off from the inheritance, under a bush in the middle of nowhere, and God hears him there. The angel calls Hagar by name and gives her something she is able to do, which is to go back and hold her child. Then God opens her eyes, and she sees a well.

    Some of the worst hours we live through are spent near someone we love and cannot help. If you are keeping that kind of watch, you may have no strength left to pray properly. God hears that person directly, wherever they are, and he has seen you sitting a little way off.
  actionStep: >-
    Say the name of someone you cannot rescue, and pray, “God, hear them where they are.” If it would be welcome, let them know you are near.
  promptId: journey-28

- date: 02-27
  title: A Priest Who Has Felt It
  passageRef: Hebrews 4:14-16
  passageText: "Having then a great high priest who has passed through the heavens, Jesus, the Son of God, let’s hold tightly to our confession. For we don’t have a high priest who can’t be touched with the feeling of our infirmities, but one who has been in all points tempted like we are, yet without sin. Let’s therefore draw near with boldness to the throne of grace, that we may receive mercy and may find grace for help in time of need."
  reflection: |
    Once a year, Israel’s high priest went behind the curtain into the holiest place, and everyone else waited outside. The letter to the Hebrews says that Jesus has gone further, “through the heavens,” into the very presence of God. Can someone so exalted still be in touch with life down here?

    The writer answers at once. His readers are tired, some are close to giving up, and he has just told them that nothing is hidden from God’s sight. Now he assures them that the one who represents them has been “in all points tempted like we are.” Jesus has been hungry, misunderstood and in anguish over what lay ahead. Because he never gave in, he knows how heavy the pressure can become. When he sees your weakness, he remembers what it felt like.

    So the people who used to wait outside are told to “draw near with boldness.” The moment named for coming is the “time of need,” which is just when we are most inclined to stay away. We would prefer to get over the struggle and report back afterward. Come in the middle of it, while help is of some use.
  actionStep: >-
    Learn this short prayer for the next difficult moment: “Jesus, you know how this feels. Help me now.” Say it once about what you face today.
  promptId: growth-28

- date: 02-28
  title: The Valley of Achor
  passageRef: Hosea 2:14-15
  passageText: "Therefore behold, I will allure her, and bring her into the wilderness, and speak tenderly to her. I will give her vineyards from there, and the valley of Achor for a door of hope; and she will respond there, as in the days of her youth, and as in the day when she came up out of the land of Egypt."
  reflection: |
    God has been listing Israel’s betrayals like a wounded husband, ending with the saddest one, that she forgot him. Twice already the word “Therefore” has introduced a penalty. This third time, it introduces a plan to win her heart again.

    He plans to take her back to the wilderness, where they began. In those first days after Egypt she had no vineyards and no other gods to thank for them, and she was learning to rely on him. Away from all the distractions, he will “speak tenderly to her.” He even names a spot on the route. The valley of Achor, or Trouble, was where Israel’s arrival in the land had been marred by theft, defeat and a heap of stones over a grave. Nobody would have wanted to revisit it. God says that he will make it “a door of hope.”

    You may have such a valley, an episode you take long detours to avoid thinking about. God can put an entrance in the very place you had marked as a dead end. And if life has lately been stripped bare, listen for the tone of his voice there. It may be much kinder than you expected.
  actionStep: >-
    Put your hand on a closed door and name one regret before God. Open the door as you pray, “Make even this a door of hope.”
  promptId: journey-22

# The gift of an extra day
- date: 02-29
  title: A Day Thrown In
  passageRef: Ecclesiastes 3:11-13
  passageText: "He has made everything beautiful in its time. He has also set eternity in their hearts, yet so that man can’t find out the work that God has done from the beginning even to the end. I know that there is nothing better for them than to rejoice, and to do good as long as they live. Also that every man should eat and drink, and enjoy good in all his labor, is the gift of God."
  reflection: |
    Today exists because the earth’s journey around the sun refuses to fit our calendar. Every so often we have to add a day to make the sums come out. The Preacher of Ecclesiastes would have enjoyed that. He has just finished his poem about a time for everything, and he concludes that time is beautiful and that we will never quite get the measure of it.

    God has “set eternity in their hearts,” he says of us. We long to see how the whole story fits together, and we are shown only the part we are standing in. That could make a person bitter, and the Preacher has tried bitterness. Here he arrives somewhere better. Since the whole belongs to God, we are free to enjoy our portion: to be glad, to do some good, to eat and drink and take satisfaction in a piece of work. He calls this “the gift of God.”

    We often say what we would do if only we had one more day. Now we have one, and it has probably filled up with the usual things. According to Ecclesiastes, those things are well worth having an extra day for. Taste your food.
  actionStep: >-
    Take four minutes for something simply because it is good: a piece of fruit, a favorite song, a look at the sky. Thank God for the extra day.
  promptId: gratitude-01
