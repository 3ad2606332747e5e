# The kingdom among us
- date: 08-01
  title: Blessings for the Empty-Handed
  passageRef: Matthew 5:3-6
  passageText: "Blessed are the poor in spirit, for theirs is the Kingdom of Heaven. Blessed are those who mourn, for they shall be comforted. Blessed are the gentle, for they shall inherit the earth. Blessed are those who hunger and thirst after righteousness, for they shall be filled."
  reflection: |
    Look at who is on the hillside when Jesus says these things. Matthew has just described the crowds that follow him: people in pain, people with seizures, the paralyzed and the relatives who carried them. With those faces in view, he sits down to teach his disciples, and the first word out of his mouth is “Blessed.”

    We tend to use that word when things have gone well. Jesus gives it to people who have run out of inner resources, who are grieving, who don’t push to the front, and who ache for things to be made right. He isn’t recommending sadness. Each line has a reason attached, and the reason is something God will do. The mourners “shall be comforted.” The hungry “shall be filled.” Most of it lies ahead, but the very first promise is in the present tense: “theirs is the Kingdom of Heaven.”

    The Sermon on the Mount will go on to ask a great deal of its hearers. It begins, though, before they have done anything, by telling them that the kingdom has come to people like them. If you have arrived at prayer today with very little to offer, you are among those he addressed first.
  actionStep: >-
    Choose the one of these four blessings that comes closest to your life. Read it aloud with your own name at the front.
  promptId: scripture-27

- date: 08-02
  title: The Family Resemblance
  passageRef: Matthew 5:7-10
  passageText: "Blessed are the merciful, for they shall obtain mercy. Blessed are the pure in heart, for they shall see God. Blessed are the peacemakers, for they shall be called children of God. Blessed are those who have been persecuted for righteousness’ sake, for theirs is the Kingdom of Heaven."
  reflection: |
    People will say of a child, you have your father’s walk, or your mother’s laugh. Jesus says that peacemakers get the same kind of recognition: “they shall be called children of God.” When someone goes to the trouble of bringing enemies together, you can tell whose family they belong to.

    All these blessings sketch a likeness. The merciful let go of what they could hold against someone. The pure in heart want one thing and have no second, hidden agenda. Every line is true of the man who is speaking. That helps to explain why the list ends in persecution, which would otherwise be a puzzling reward for such lovely qualities. Jesus lived this way without fault, and it made him enemies.

    So making peace must involve more than keeping things pleasant. Smoothing over a wrong often just leaves the weaker person to bear it. Real peace has to be built, by listening to both accounts, saying the awkward true thing, and declining to pass along the remark that would make matters worse. You may get no thanks from either side. Your Father will know you anywhere.
  actionStep: >-
    Think of two people who are at odds. Pray for each by name, giving them equal time and without telling God who is right.
  promptId: growth-23

- date: 08-03
  title: A Lamp on Its Stand
  passageRef: Matthew 5:14-16
  passageText: "You are the light of the world. A city located on a hill can’t be hidden. Neither do you light a lamp, and put it under a measuring basket, but on a stand; and it shines to all who are in the house. Even so, let your light shine before men; that they may see your good works, and glorify your Father who is in heaven."
  reflection: |
    In a one-room house in Galilee, a single clay lamp was enough for everybody. It was small enough to sit in your palm, and it did its job by being put in the right place. Nobody would spend good oil on it and then cover it with a basket.

    Jesus is talking to fishermen and villagers when he says, “You are the light of the world.” It must have seemed a large title for such people. He states it as a fact, something that is already so because they belong to him. The only instruction is to stop hiding it.

    Later in the same sermon he warns against doing good in order to be admired, and the difference lies in where people end up looking. Here they “see your good works, and glorify your Father.” No one sits staring at a lamp. They use it to find the bread and see each other’s faces.

    Your light may be the way you treat a difficult customer, or an honest word about why you have hope. If shyness or fear of seeming pious has kept it covered, think of the people in the room with you. They could use it.
  actionStep: >-
    Thank someone whose everyday goodness has made God easier for you to believe in. Tell them one thing you saw them do.
  promptId: journey-02

- date: 08-04
  title: While the Farmer Sleeps
  passageRef: Mark 4:26-29
  passageText: "He said, “God’s Kingdom is as if a man should cast seed on the earth, and should sleep and rise night and day, and the seed should spring up and grow, though he doesn’t know how. For the earth bears fruit: first the blade, then the ear, then the full grain in the ear. But when the fruit is ripe, immediately he puts in the sickle, because the harvest has come.”"
  reflection: |
    The farmer in this parable spends a good part of it in bed. He scatters his seed, and after that he sleeps and gets up, sleeps and gets up, while something happens under the soil that he couldn’t explain if you asked him. It grows, “though he doesn’t know how.” Only Mark records this little story. Jesus tells it at a time when God’s kingdom doesn’t look like much: a traveling teacher, a few followers who keep misunderstanding him, and mounting opposition. He seems unworried. The life is in the seed, and it will come in its own order, “first the blade, then the ear, then the full grain in the ear.”

    We find the middle of this process hard. Having prayed for someone, or taught them, or begun a better habit ourselves, we want to dig down and see whether it is working. But no seedling was ever helped by being pulled up for inspection, and a green blade hasn’t failed because it bears no grain yet. The farmer has real work at sowing time and real work at harvest. In between, he lets the field be. Is there something you have planted faithfully that you could now leave to God overnight?
  actionStep: >-
    Water a plant, or stop beside one outdoors. Name someone whose growth you can’t hurry, and entrust them to God.
  promptId: journey-21

- date: 08-05
  title: He Sold It All for Joy
  passageRef: Matthew 13:44-46
  passageText: "Again, the Kingdom of Heaven is like treasure hidden in the field, which a man found, and hid. In his joy, he goes and sells all that he has, and buys that field. Again, the Kingdom of Heaven is like a man who is a merchant seeking fine pearls, who having found one pearl of great price, he went and sold all that he had, and bought it."
  reflection: |
    Anyone watching would have thought the man had lost his mind. He is selling his tools, his animals, and the roof over his head to buy an unremarkable field, and he can’t stop grinning. The neighbors see everything he is giving up. They haven’t seen what is in the ground.

    Jesus pairs him with a merchant who does the same for a single pearl. One of them stumbles on his treasure while thinking of something else; the other has been searching on purpose and knows exactly what he is looking at. People still come to God’s kingdom by both routes, and neither has the better claim. Each man pays all he has, and neither would call it a sacrifice. What sends the first man running to sell is “his joy.”

    Following Jesus does cost something, and there are stretches when the cost is all we can see. Faith shrinks to a list of things we must do or go without. Trying harder to be selfless seldom helps much at that point. It may do more good to go back to the field, lift the lid, and have another look at what you found: you are forgiven, you are wanted, and God himself is yours.
  actionStep: >-
    List three things you have in Christ that you would not trade for anything. Read the list back to him as thanks.
  promptId: journey-29

- date: 08-06
  title: The Sound of Hammering
  passageRef: Isaiah 2:2-4
  passageText: "It shall happen in the latter days, that the mountain of Yahweh’s house shall be established on the top of the mountains, and shall be raised above the hills; and all nations shall flow to it. Many peoples shall go and say, “Come, let’s go up to the mountain of Yahweh, to the house of the God of Jacob; and he will teach us of his ways, and we will walk in his paths.” For the law shall go out of Zion, and Yahweh’s word from Jerusalem. He will judge between the nations, and will decide concerning many peoples. They shall beat their swords into plowshares, and their spears into pruning hooks. Nation shall not lift up sword against nation, neither shall they learn war any more."
  reflection: |
    Isaiah’s vision of peace is a noisy one, full of blacksmiths. He lives in a small kingdom within reach of the Assyrian army, where any nation coming toward Jerusalem is likely to be bringing siege equipment. Yet he sees the peoples streaming uphill like a river running the wrong way, and they are coming for lessons. They tell each other along the road that “he will teach us of his ways.”

    God hears their disputes and settles them fairly, and once that is done the weapons have no purpose. So they go to the forge. “They shall beat their swords into plowshares, and their spears into pruning hooks.” The metal is kept. All the strength and skill that went into wounding now goes into feeding people, and a generation grows up that never has to “learn war.”

    We are plainly not there yet, and only God can bring that day. But in the very next verse Isaiah urges his own people to start walking in its light. Most of us keep a weapon or two, such as a quick tongue or an exact memory for other people’s faults. Reworked, the same quickness could defend someone, and the same memory could hold on to what they do well.
  actionStep: >-
    Pray by name for one place that is at war. Ask for a just peace, and for its fields to be planted again.
  promptId: scripture-25

- date: 08-07
  title: Samuel Guesses Wrong
  passageRef: 1 Samuel 16:6-7
  passageText: "When they had come, he looked at Eliab, and said, “Surely Yahweh’s anointed is before him.” But Yahweh said to Samuel, “Don’t look on his face, or on the height of his stature, because I have rejected him; for I don’t see as man sees. For man looks at the outward appearance, but Yahweh looks at the heart.”"
  reflection: |
    Samuel is a seasoned prophet, and he falls for the tall one. God has sent him to Bethlehem to anoint a king from among Jesse’s sons, and as soon as the eldest walks in he thinks the search is over. He might have known better. Saul, the king who has just broken his heart, also stood head and shoulders above everyone else.

    “I don’t see as man sees,” God tells him. Seven sons go by before anyone mentions that there is an eighth, out with the sheep, whom nobody thought to call in. David’s own family had left him off the list, and he was the one God had come for.

    Being seen like that can sound alarming, since we know what our hearts contain. But consider how much of you never shows. Other people can’t tell what it took for you to turn up, or how often you bit your tongue, or how much you wanted to do the kind thing that came out clumsily. “Yahweh looks at the heart,” and so he has all of that in view. He has the same full knowledge of the person you summed up at a glance last week.
  actionStep: >-
    Pick someone you have judged by first impressions. Ask God to show you what you have missed, and think of one friendly question to ask them.
  promptId: growth-21

# Justice and kindness
- date: 08-08
  title: What Would Be Enough for God
  passageRef: Micah 6:6-8
  passageText: "How shall I come before Yahweh, and bow myself before the exalted God? Shall I come before him with burnt offerings, with calves a year old? Will Yahweh be pleased with thousands of rams? With tens of thousands of rivers of oil? Shall I give my firstborn for my disobedience? The fruit of my body for the sin of my soul? He has shown you, O man, what is good. What does Yahweh require of you, but to act justly, to love mercy, and to walk humbly with your God?"
  reflection: |
    The bidding starts with a few calves and quickly gets out of hand. God has brought a complaint against his people, reminding them how he rescued them from Egypt, and a worshiper is trying to work out what it will take to settle the matter. Thousands of rams? Rivers of oil? At last comes the dreadful offer: “Shall I give my firstborn for my disobedience?” It is the voice of someone who believes that God is nearly impossible to please.

    Micah stops the auction. There has never been any secret about it, he says: “He has shown you, O man, what is good.” In a country where the powerful are seizing small farms and merchants are rigging their scales, God wants people “to act justly, to love mercy, and to walk humbly” with him.

    This asks less than the rams did, and also more. A grand gesture can be made once and be over, while fairness and mercy come up again every day, in the way you pay people and speak of them and let them off. But the anxious guessing can stop. You already know enough to please God today, and the last thing on his list is your company.
  actionStep: >-
    Settle one small matter of fairness: repay what you borrowed, return what you kept, or give someone the credit they are due.
  promptId: scripture-23

- date: 08-09
  title: Leave the Corners
  passageRef: Leviticus 19:9-10
  passageText: "When you reap the harvest of your land, you shall not wholly reap the corners of your field, neither shall you gather the gleanings of your harvest. You shall not glean your vineyard, neither shall you gather the fallen grapes of your vineyard. You shall leave them for the poor and for the foreigner. I am Yahweh your God."
  reflection: |
    God tells Israel’s farmers to do a slightly incomplete job. They are to stop short of the edges of the field, go over the vines only once, and let fallen grapes lie. Any careful owner would itch to go back for the rest. But the rest belongs to someone else: “You shall leave them for the poor and for the foreigner.”

    This comes in a chapter that opens with a call to be holy as God is holy, and it turns out that holiness can be seen from the road, in a ragged strip of standing barley. The arrangement is a tactful one. People with no land can come and gather their own food without having to knock at a door and explain themselves. The farmer doesn’t get to choose who deserves it, and may never learn who came.

    Few of us have fields, but we know about harvesting to the edge. Every hour is booked and all the money is spoken for, so that when a need appears we honestly have nothing left. If your means are tight, you may be the one this law was written to protect. If you have a little room, decide ahead of time to leave it unclaimed.
  actionStep: >-
    Set aside a small sum or an item from your pantry, with no one in mind yet. Ask God to show you whose it is.
  promptId: growth-12

- date: 08-10
  title: When Did We See You
  passageRef: Matthew 25:37-40
  passageText: "Then the righteous will answer him, saying, ‘Lord, when did we see you hungry, and feed you; or thirsty, and give you a drink? When did we see you as a stranger, and take you in; or naked, and clothe you? When did we see you sick, or in prison, and come to you?’ The King will answer them, ‘Most certainly I tell you, because you did it to one of the least of these my brothers, you did it to me.’"
  reflection: |
    The righteous in this scene have no idea what the King is talking about. All the nations are gathered for judgment, he has just thanked them for feeding and visiting him, and they are politely trying to correct the record. “When did we see you sick, or in prison, and come to you?” Surely they would remember a thing like that.

    What they remember is a neighbor who needed a meal, and a long wait at a prison gate. Nothing about those people glowed. Some were probably ungrateful. And the King says, “you did it to me.” He has tied himself so closely to “the least of these” that whatever reaches them reaches him. It is among the last things Jesus teaches in Matthew’s Gospel, and within days he will himself be a prisoner, stripped and thirsty.

    The story is a sobering one, since others in it walked past him without knowing. Yet the deeds it names are within almost anybody’s reach. The sick are visited, with no mention of their being cured. The thirsty get a drink. If you have ever wished that you could do something for Jesus in person, he has told you where he can be found.
  actionStep: >-
    Call or message someone who is ill, housebound, or far from home. Offer a visit, and suggest a day.
  promptId: growth-18

- date: 08-11
  title: Justice Like a River
  passageRef: Amos 5:21-24
  passageText: "I hate, I despise your feasts, and I can’t stand your solemn assemblies. Yes, though you offer me your burnt offerings and meal offerings, I will not accept them; neither will I regard the peace offerings of your fat animals. Take away from me the noise of your songs! I will not listen to the music of your harps. But let justice roll on like rivers, and righteousness like a mighty stream."
  reflection: |
    It is a shock to hear God say that he can’t stand the singing. Amos preached in Israel during prosperous years, when the shrines were full and the offerings generous. By every visible measure, religion was thriving. But the same people who brought their fattened animals to the altar were taking bribes in court and squeezing grain out of the poor. God had been listening to the victims all week, and he could not enjoy the harps.

    What he asks for is a flood. “But let justice roll on like rivers, and righteousness like a mighty stream.” Amos was a herdsman from dry country, and he knew the gullies that run for an hour after a storm and then are dust again. God wants fairness that keeps flowing, the kind that people downstream can build their lives beside.

    If you have been wronged by someone devout, this passage tells you that God was never taken in. For all of us who love a peaceful time of prayer, it asks what happens afterward. Who is affected by the way you buy, hire, or manage? Let their faces come with you into worship, and expect God to bring them up.
  actionStep: >-
    Think of one low-paid worker your day depends on. Pray for them, then do one fair thing: pay promptly, tip well, or commend them to their employer.
  promptId: scripture-22

- date: 08-12
  title: What the Maker Does All Day
  passageRef: Psalm 146:5-9
  passageText: "Happy is he who has the God of Jacob for his help, whose hope is in Yahweh, his God: who made heaven and earth, the sea, and all that is in them; who keeps truth forever; who executes justice for the oppressed; who gives food to the hungry. Yahweh frees the prisoners. Yahweh opens the eyes of the blind. Yahweh raises up those who are bowed down. Yahweh loves the righteous. Yahweh preserves the foreigners. He upholds the fatherless and widow, but he turns the way of the wicked upside down."
  reflection: |
    Psalm 146 gets from the making of the universe to somebody’s lunch in a single sentence. The God “who made heaven and earth, the sea, and all that is in them” is the same one “who gives food to the hungry.” The singer sees no change of subject there. Having just warned against trusting in princes, whose plans are buried with them, he is showing us what a dependable ruler looks like.

    Then the name of God rings out five times, and each time we are told what he is busy with. He frees, opens eyes, raises up, loves, preserves. Important people are generally surrounded by other important people, but look at the company he keeps: prisoners, foreigners, orphans, “those who are bowed down.” When John the Baptist sent from prison to ask whether Jesus was the one, Jesus answered with a list very like this.

    Not every cell has opened yet, and the psalmist knew that too. He is telling us which way God leans, and so which way things will finally go. Whenever you help to lift someone up, you are joining work that is already under way. And on a day when you are the one bowed down, you are on his list.
  actionStep: >-
    Read the passage aloud. After each kind of person it mentions, pause and name someone you know, or know of, who fits.
  promptId: scripture-03

- date: 08-13
  title: Warm Words and a Cold Night
  passageRef: James 2:14-17
  passageText: "What good is it, my brothers, if a man says he has faith, but has no works? Can faith save him? And if a brother or sister is naked and in lack of daily food, and one of you tells them, “Go in peace. Be warmed and filled;” yet you didn’t give them the things the body needs, what good is it? Even so faith, if it has no works, is dead in itself."
  reflection: |
    Religious people have their stock phrases, and James has an ear for them. A member of the church is standing there without a coat or anything for supper, and a fellow believer sends them off with a beautiful blessing: “Go in peace. Be warmed and filled.” The speaker goes home feeling that it was a meaningful moment. The other person is exactly as cold as before.

    James asks the same thing at the start of the passage and again near the end: “what good is it?” He is writing to people who already believe, and his concern is whether their faith has a pulse. Living things move. Trust in a generous God, if it is alive, will sooner or later show up as soup or a spare blanket.

    Most of our empty phrases are sincerely meant. We say that we are thinking of someone, or that they should let us know if they need anything, and then the week closes over it. You can’t meet every need you hear about, and James’s example is just one person, right in front of you. Start there. People in trouble are often too tired to think of what to ask for, so it helps to offer something definite.
  actionStep: >-
    Recall the last person you told, “Let me know if you need anything.” Send them a specific offer, such as a meal, an errand, or a ride.
  promptId: growth-27

- date: 08-14
  title: A Mother’s Advice to a King
  passageRef: Proverbs 31:8-9
  passageText: "Open your mouth for the mute, in the cause of all who are left desolate. Open your mouth, judge righteously, and serve justice to the poor and needy."
  reflection: |
    These words come from a mother who is worried about what power will do to her son. Proverbs introduces them as the teaching that King Lemuel received from her. She has warned him against squandering his strength and drinking until he forgets the rights of the afflicted. Then she tells him what a royal mouth is for, and she says it twice: “Open your mouth.” A king hears all day from people who can afford to reach him. The ones “who are left desolate” will never get as far as the throne room, and unless he raises their case himself, it will not come up.

    You may not feel powerful, but there are probably a few rooms where you are listened to and someone else isn’t. You speak the language fluently, or understand the forms, or have worked there long enough to be safe. The person being discussed may be absent, or very old, or too new to object. Where you can, ask them first what they would want said. After that it often takes only one sentence, and it needn’t be eloquent. Asking whether anyone has checked with her, or saying that this doesn’t seem fair to him, can turn a whole meeting.
  actionStep: >-
    Think of someone who gets talked over or left out. Practice aloud one sentence you could say on their behalf the next time it happens.
  promptId: growth-19

# Enough, and enough to share
- date: 08-15
  title: Agur Asks for the Middle
  passageRef: Proverbs 30:7-9
  passageText: "Two things I have asked of you. Don’t deny me before I die. Remove far from me falsehood and lies. Give me neither poverty nor riches. Feed me with the food that is needful for me, lest I be full, deny you, and say, ‘Who is Yahweh?’ or lest I be poor, and steal, and so dishonor the name of my God."
  reflection: |
    Plenty of people have prayed not to be poor, but Agur also prays not to be rich. His is the only prayer in the book of Proverbs, and he has evidently thought about it for a long time. He wants two things before he dies: to be kept honest, and to be given “the food that is needful for me.”

    His reasons show how well he knows himself. With a full storehouse, he suspects, he would drift into asking, “Who is Yahweh?” He would simply stop having occasion to think of God. With an empty one he might steal. He doesn’t romanticize poverty or imagine that his character would hold up under any conditions. What he fears in both directions is the same loss, and so he asks for whatever income will keep him close to God. Jesus taught us something similar when he told us to ask for daily bread.

    Enough is a hard amount to recognize, because it tends to move as we approach it. If you are short of what you need, this prayer gives you every right to ask for more. If you passed that point some time ago, it may be a pleasant surprise to stop and find that out.
  actionStep: >-
    Name one thing you have been wanting to buy or upgrade. Pray, “Give me what is needful,” and decide to let it wait a week.
  promptId: growth-11

- date: 08-16
  title: The Bottom of the Jar
  passageRef: 1 Kings 17:13-16
  passageText: "Elijah said to her, “Don’t be afraid. Go and do as you have said; but make me a little cake from it first, and bring it out to me, and afterward make some for you and for your son. For Yahweh, the God of Israel says, ‘The jar of meal will not run out, and the jar of oil will not fail, until the day that Yahweh sends rain on the earth.’” She went and did according to the saying of Elijah; and she, and he, and her house, ate many days. The jar of meal didn’t run out, and the jar of oil didn’t fail, according to Yahweh’s word, which he spoke by Elijah."
  reflection: |
    She was gathering sticks to cook her last meal when the prophet asked her for bread. The widow of Zarephath had a handful of flour, a little oil, and a son, and she expected that after this supper they would starve. She wasn’t even an Israelite. Of all the households in that drought, God chose hers to keep Elijah alive, and chose Elijah to keep her alive too.

    His request would be outrageous without the words around it. He begins, “Don’t be afraid,” and he brings a promise from God meant specifically for her. This is no formula for getting rich by giving. The story says only that “The jar of meal didn’t run out.” It never says that the jar was full. For all we know, she scraped the bottom every morning for many days, and every morning there was enough for three.

    We would prefer a year’s supply where we can see it, whether of money or patience or strength. Often we get today’s. Looking back over a lean time, you may be unable to say how you managed, only that each time you reached in, something was there.
  actionStep: >-
    Open a cupboard and take out one staple, such as rice, flour, or oil. Thank God for it, and ask for what you need for this day alone.
  promptId: gratitude-05

- date: 08-17
  title: Five Barley Loaves
  passageRef: John 6:8-12
  passageText: "One of his disciples, Andrew, Simon Peter’s brother, said to him, “There is a boy here who has five barley loaves and two fish, but what are these among so many?” Jesus said, “Have the people sit down.” Now there was much grass in that place. So the men sat down, in number about five thousand. Jesus took the loaves; and having given thanks, he distributed to the disciples, and the disciples to those who were sitting down; likewise also of the fish as much as they desired. When they were filled, he said to his disciples, “Gather up the broken pieces which are left over, that nothing be lost.”"
  reflection: |
    Andrew is embarrassed by his own suggestion before he has finished making it. Thousands of people need feeding, Philip has worked out that months of wages wouldn’t buy them a bite each, and all Andrew has found is a boy with some bread and fish. He trails off: “what are these among so many?”

    It is a fair question, and Jesus doesn’t answer it. He has everyone sit down on the grass. Then he takes the barley loaves, the cheap bread of the poor, and gives thanks for them while there are still only five. The meal goes out from his hands until everyone has had “as much as they desired.” The next day he will tell the crowd that he himself is the bread they need.

    Andrew’s question stops a great deal of good from being attempted. What is one hour of tutoring, one small donation, one card to a grieving friend? Measured against the need, it is nearly nothing, and you are right about that. Mention it to Jesus anyway, as Andrew did. He isn’t scornful of small quantities. Even with thousands fed and food to spare, he sends the disciples around for the scraps, “that nothing be lost.”
  actionStep: >-
    Write the two-line card or make the tiny donation that you had dismissed as too little to matter. Give thanks for it before you send it.
  promptId: gratitude-25

- date: 08-18
  title: A Secret Learned Slowly
  passageRef: Philippians 4:11-13
  passageText: "Not that I speak because of lack, for I have learned in whatever state I am, to be content in it. I know how to be humbled, and I also know how to abound. In everything and in all things I have learned the secret both to be filled and to be hungry, both to abound and to be in need. I can do all things through Christ, who strengthens me."
  reflection: |
    One of the Bible’s most quoted verses comes from a thank-you note written in prison. The Philippians have sent Paul a gift, and he wants them to know that he is delighted without letting them think he was miserable before it came. So he explains that he has been well fed and he has been hungry, and he has found a way to live in either state.

    That is the setting of “I can do all things through Christ, who strengthens me.” The things in question are going without and having plenty. Paul is still in chains as he writes it, and the strength he has been given is the strength to be there without turning bitter. He seems to think that abundance takes just as much help to handle well.

    Twice he says, “I have learned.” Contentment didn’t come naturally to this driven man, and it wasn’t handed to him on the Damascus road. He picked it up over years, presumably by being discontented and finding Christ there with him, again and again. Nor did it stop him from welcoming help when it came. If you are still restless about your circumstances, you may simply be partway through the same course.
  actionStep: >-
    Catch one “I’ll be happy when...” thought today. Follow it with, “Christ, strengthen me for the day I actually have.”
  promptId: growth-10

- date: 08-19
  title: Giving Back What Was His
  passageRef: 1 Chronicles 29:12-14
  passageText: "Both riches and honor come from you, and you rule over all! In your hand is power and might! It is in your hand to make great, and to give strength to all! Now therefore, our God, we thank you, and praise your glorious name. But who am I, and what is my people, that we should be able to offer so willingly as this? For all things come from you, and we have given you of your own."
  reflection: |
    David has just presided over an enormous collection, and he can’t get over being allowed to give. He is old now. The temple he dreamed of will be built by his son, and he will never see it. Still, he has handed over his own gold and silver, the leaders have followed, and the people are celebrating. It would be a natural moment for a speech about their generosity.

    What he says is, “But who am I, and what is my people, that we should be able to offer so willingly as this?” He used to follow sheep, and he remembers where everything since has come from. Even the willingness strikes him as a present. “For all things come from you, and we have given you of your own.”

    A small child who buys a parent a birthday gift with the parent’s money is in the same position. The household is no richer for it, and everyone is delighted. Thinking of your belongings that way can loosen your fingers. You worked for them, certainly, with a mind and a pair of hands and some opportunities that you didn’t make. God has supplied you with things to give so that you can share his pleasure in giving.
  actionStep: >-
    Pick up something you own and value. Trace how it came to you, through each person and opportunity, until you arrive at thanking God.
  promptId: gratitude-14

- date: 08-20
  title: Two Small Coins
  passageRef: Mark 12:41-44
  passageText: "Jesus sat down opposite the treasury, and saw how the multitude cast money into the treasury. Many who were rich cast in much. A poor widow came, and she cast in two small brass coins, which equal a quadrans coin. He called his disciples to himself, and said to them, “Most certainly I tell you, this poor widow gave more than all those who are giving into the treasury, for they all gave out of their abundance, but she, out of her poverty, gave all that she had to live on.”"
  reflection: |
    Jesus has sat down to watch people, and he picks out the one nobody else is watching. Large gifts are rattling into the temple treasury. A widow adds two coins of the smallest kind, which can hardly have made a sound, and he calls his disciples over as if he had seen a marvel. She “gave more than all those who are giving,” he says. He is counting by what each person had left.

    We should be careful with her story. Moments earlier Jesus condemned religious leaders who devour widows’ houses, so he is hardly telling poor people to hand over the grocery money. It ought to trouble us that two coins were “all that she had to live on.” Yet he won’t let her be only a victim. She has given something magnificent, and he honors it, in the same week that he will give everything himself.

    As far as we know, she went home without ever learning that she had been seen. Some of what you offer looks just as slight: a short prayer in a week of grief, or ten patient minutes when you are spent. Others could do it without a thought. Jesus knows what it came out of.
  actionStep: >-
    Think of someone who gives out of very little time, health, or money. Tell them that you have seen it and that it matters.
  promptId: scripture-15

- date: 08-21
  title: No Arm-Twisting
  passageRef: 2 Corinthians 9:6-8
  passageText: "Remember this: he who sows sparingly will also reap sparingly. He who sows bountifully will also reap bountifully. Let each man give according as he has determined in his heart, not grudgingly or under compulsion, for God loves a cheerful giver. And God is able to make all grace abound to you, that you, always having all sufficiency in everything, may abound to every good work."
  reflection: |
    Paul is raising money, and he goes out of his way to take the pressure off. The believers in Jerusalem are in need, and the Corinthians promised a year ago to help. He does want them to follow through. But he names no figure, and he writes ahead so that they won’t be cornered when he arrives. Each person is to give what “he has determined in his heart, not grudgingly or under compulsion.”

    His picture is of a farmer with a bag of seed. Throwing it on the ground looks like losing it, and a nervous sower could keep most of it in the bag, but nobody gets a crop that way. And what is the crop? Paul makes no promise of wealth. He says that God can supply enough for you to “abound to every good work.” Further on he describes the harvest as needs met and many people thanking God.

    Guilt can get a donation out of us, though it tends to leave us avoiding the next appeal. “God loves a cheerful giver” because he is one. You are free to say no to some requests, to think it over, and then to pick something you will be really happy to have had a hand in.
  actionStep: >-
    Choose a person or cause that you would enjoy helping. Decide on an amount you can give gladly, however small, and send it or set it aside.
  promptId: gratitude-29

# Room at the table
- date: 08-22
  title: Visitors in the Heat of the Day
  passageRef: Genesis 18:1-5
  passageText: "Yahweh appeared to him by the oaks of Mamre, as he sat in the tent door in the heat of the day. He lifted up his eyes and looked, and saw that three men stood near him. When he saw them, he ran to meet them from the tent door, and bowed himself to the earth, and said, “My lord, if now I have found favor in your sight, please don’t go away from your servant. Now let a little water be fetched, wash your feet, and rest yourselves under the tree. I will get a piece of bread so you can refresh your heart. After that you may go your way, now that you have come to your servant.” They said, “Very well, do as you have said.”"
  reflection: |
    The three strangers turn up at the worst possible hour, when anyone with sense is dozing in the shade. Abraham is ninety-nine years old. He gets up and runs to them. We have been told in the first line that this is the Lord appearing to him, but all that Abraham sees at first is three dusty men on the road.

    He speaks as though they would be doing him a kindness by stopping: “please don’t go away from your servant.” And he makes it easy to accept, offering only “a little water” and “a piece of bread,” with a promise that they can be on their way afterward. Then he hurries off and arranges fresh cakes, curds, milk, and a whole calf. Before the visit is over, his guests have told him that Sarah will have a son within the year.

    Chances to welcome someone rarely come when we are ready. They look like interruptions, a knock during dinner or a colleague lingering by the desk. You can leave out the calf. Water, shade, and the sense that you are pleased to see them will do for most people, and you can’t know beforehand what a guest has brought with them.
  actionStep: >-
    When someone interrupts you today, put down what you are holding and turn to face them. Give them two unhurried minutes, or offer them a drink.
  promptId: gratitude-18

- date: 08-23
  title: You Know How It Feels
  passageRef: Deuteronomy 10:17-19
  passageText: "For Yahweh your God, he is God of gods and Lord of lords, the great God, the mighty, and the awesome, who doesn’t respect persons or take bribes. He executes justice for the fatherless and widow and loves the foreigner in giving him food and clothing. Therefore love the foreigner, for you were foreigners in the land of Egypt."
  reflection: |
    Moses piles up the grandest titles he can find, and then mentions that God sees to people’s clothes. He is “God of gods and Lord of lords, the great God, the mighty, and the awesome.” No one can bribe him or impress him with connections. That is good news for those who have neither money nor connections, and so this great God is found taking up the widow’s case and making sure the foreigner has something to eat and wear.

    Israel is about to become, for the first time, the people who belong. They will have the land, the language, and the customs, and others will be the ones with accents. Moses knows that having suffered doesn’t automatically make anybody kind. So he tells them what to do with the memory: “love the foreigner, for you were foreigners in the land of Egypt.”

    You have been the outsider somewhere, if only on the first day at a school or in a church where everyone else knew when to stand. You can probably still recall who spoke to you, and how much it meant. That memory is a qualification. Somebody near you is having that day now, or has been having it for years.
  actionStep: >-
    Learn how to say a newcomer’s name properly, or learn a greeting in a neighbor’s first language. Practice it until you can use it.
  promptId: journey-24

- date: 08-24
  title: Rewriting the Guest List
  passageRef: Luke 14:12-14
  passageText: "He also said to the one who had invited him, “When you make a dinner or a supper, don’t call your friends, nor your brothers, nor your kinsmen, nor rich neighbors, or perhaps they might also return the favor, and pay you back. But when you make a feast, ask the poor, the maimed, the lame, or the blind; and you will be blessed, because they don’t have the resources to repay you. For you will be repaid in the resurrection of the righteous.”"
  reflection: |
    Jesus could be an uncomfortable person to have to dinner. At this Sabbath meal in a leading Pharisee’s house, he has already healed a man and remarked on the scramble for the best seats. Now he turns to the host and comments on who was invited. Everyone at the table is able to return the favor, and he speaks of that as though it were a hazard: they might “pay you back.”

    He enjoyed meals with his own friends, so he can’t be forbidding those. He is exposing the bookkeeping that runs beneath so much of social life, in which we give our time to people who are useful or fun and expect to come out about even. Some people never get asked anywhere under that system. Jesus says to ask them, and to a feast. Sending food to their door would be easier, but he wants them in the chairs, known by name and joining in the talk.

    God entertains this way himself, and none of us is in a position to have him back. Think about who in your church or building is always greeted kindly and never actually invited. What would it take to make your next gathering one they could come to?
  actionStep: >-
    Invite someone who is usually left off the list to share a coffee or a meal. Ask what would make it easy for them to come.
  promptId: growth-24

- date: 08-25
  title: A House for All Peoples
  passageRef: Isaiah 56:6-8
  passageText: "“Also the foreigners who join themselves to Yahweh to serve him, and to love Yahweh’s name, to be his servants, everyone who keeps the Sabbath from profaning it, and holds fast my covenant, I will bring these to my holy mountain, and make them joyful in my house of prayer. Their burnt offerings and their sacrifices will be accepted on my altar; for my house will be called a house of prayer for all peoples.” The Lord Yahweh, who gathers the outcasts of Israel, says, “I will yet gather others to him, in addition to his own who are gathered.”"
  reflection: |
    Some people sit in worship half expecting to be told that there has been a mistake. Isaiah knew of them. A few verses earlier he quotes a foreigner who has come to love Israel’s God and is sure that he will be separated from God’s people in the end. With the exiles coming home and the question of who belongs in the air, it was a reasonable fear.

    God answers it personally. “I will bring these to my holy mountain, and make them joyful in my house of prayer.” They might have settled for a place at the back. He means to escort them in, accept what they offer, and see that they enjoy themselves. Centuries later Jesus quoted this passage as he overturned tables in the temple courts; it mattered that much to him that the house be “for all peoples.”

    If you came to faith late, or from a long way off, and still feel that everyone else has the real membership, take this promise as yours. And if you have been at home for years, listen to the last line: “I will yet gather others.” God doesn’t regard the congregation as complete. Leave some room on the bench.
  actionStep: >-
    Pray for Christians who worship in a language you don’t speak. Find a short hymn from their part of the world and listen to it.
  promptId: journey-24

- date: 08-26
  title: A Seat in the Chariot
  passageRef: Acts 8:29-31
  passageText: "The Spirit said to Philip, “Go near, and join yourself to this chariot.” Philip ran to him, and heard him reading Isaiah the prophet, and said, “Do you understand what you are reading?” He said, “How can I, unless someone explains it to me?” He begged Philip to come up and sit with him."
  reflection: |
    Philip opens with a question, and he is probably out of breath when he asks it. He has been sent to a desert road with no explanation and told to catch up with a chariot. In it sits the treasurer of the queen of Ethiopia, on his way home from Jerusalem, reading Isaiah aloud. Philip runs alongside long enough to hear where he has gotten to. “Do you understand what you are reading?”

    A man in charge of a nation’s money could be forgiven for pretending. But he says, “How can I, unless someone explains it to me?” and makes room on the seat for a dusty stranger. Each of them welcomes the other. They bend over one scroll, Philip starts from that very passage and tells him about Jesus, and at the next water they come to, the official is baptized.

    Being puzzled by the Bible is an old and honorable experience. It was given to a people, to be read in company, and nobody is expected to work it all out alone. Some days you will be Philip, and your job is to listen first and begin where the other person is. On other days the most faithful thing you can say is that you don’t get it.
  actionStep: >-
    Send one question you have about the Bible to a friend or pastor, and ask whether they would look at the passage with you.
  promptId: scripture-07

- date: 08-27
  title: A Little Room on the Roof
  passageRef: 2 Kings 4:8-11
  passageText: "One day Elisha went to Shunem, where there was a prominent woman; and she persuaded him to eat bread. So it was, that as often as he passed by, he turned in there to eat bread. She said to her husband, “See now, I perceive that this is a holy man of God who passes by us continually. Please let’s make a little room on the roof. Let’s set a bed, a table, a chair, and a lamp stand for him there. When he comes to us, he can stay there.” One day he came there, and he went to the room and lay there."
  reflection: |
    A bed, a table, a chair, and a lamp: the Bible seldom tells us about furniture, but it keeps this list. A well-to-do woman in Shunem has been feeding Elisha whenever his travels bring him by. Over those meals she has been paying attention. She sees that he is a man of God, and she also sees that he is forever on the road, with nowhere to shut a door behind him.

    No one asks her to do anything about it. “Please let’s make a little room on the roof,” she says to her husband, and each item she chooses answers a need that she has thought about. He can sleep there, or sit and work after dark, and he needn’t be sociable. When Elisha later offers to put in a word for her with the king, she says that she is content among her own people. The loveliest line may be the plainest: “he went to the room and lay there.”

    People who spend their days caring for others are easily assumed to need nothing. You may know a nurse, a pastor, or someone looking after a frail relative. Watch them as she watched Elisha, and see whether you can work out what their little room would be.
  actionStep: >-
    Ask someone who looks after others, “What would give you a real break?” Write down the answer so you can act on it.
  promptId: gratitude-10

- date: 08-28
  title: As Christ Accepted You
  passageRef: Romans 15:5-7
  passageText: "Now the God of perseverance and of encouragement grant you to be of the same mind with one another according to Christ Jesus, that with one accord you may with one mouth glorify the God and Father of our Lord Jesus Christ. Therefore accept one another, even as Christ also accepted you, to the glory of God."
  reflection: |
    The Christians in Rome were having trouble eating together. Some ate anything, and others kept to vegetables for conscience’ sake. Some observed special days, and others didn’t. One group rolled its eyes while the other passed judgment, and both could give reasons from their faith. Paul has an opinion on the matter and says so, but he doesn’t end the quarrel by declaring a winner.

    He prays for them, calling on “the God of perseverance and of encouragement,” since they will need plenty of both. What he hopes to hear is all of them praising God “with one mouth,” even while their plates still look different. Then he gives them a standard: “accept one another, even as Christ also accepted you.”

    How did Christ accept you? He did it before your views were sorted out, and with a full knowledge of your irritating side. He did it warmly, at great cost, and he has not kept you on probation since. There is very likely a fellow believer whose convictions or tastes set your teeth on edge. You may go on thinking that they are mistaken. But they came in by the same door you did, and your host is fond of them.
  actionStep: >-
    Bring to mind a Christian you disagree with. Thank God for one real good you see in them, and call them your brother or sister as you pray.
  promptId: growth-13

# Thirst and living water
- date: 08-29
  title: The Market with No Prices
  passageRef: Isaiah 55:1-3
  passageText: "Hey! Come, everyone who thirsts, to the waters! Come, he who has no money, buy, and eat! Yes, come, buy wine and milk without money and without price. Why do you spend money for that which is not bread, and your labor for that which doesn’t satisfy? Listen diligently to me, and eat that which is good, and let your soul delight itself in richness. Turn your ear, and come to me. Hear, and your soul will live. I will make an everlasting covenant with you, even the sure mercies of David."
  reflection: |
    God sounds like a street vendor here, shouting over the noise of a market. “Hey! Come, everyone who thirsts, to the waters!” He has wine and milk as well, and the oddest sales pitch anyone ever heard, for he is calling especially to customers with no money. The words were meant for exiles in Babylon, a city where everything could be had at a price and where some of them had settled down to getting by. To them he offers, free of charge, the same lasting love that he once promised to King David.

    He has one question, and it sounds more puzzled than angry: why spend your money and labor on “that which doesn’t satisfy?” Most of us could point to our own version. We are lonely, so we scroll; we feel small, so we buy something. The thing may be harmless, but an hour later the hunger is just where it was. God has no complaint about the appetite. He wants it properly fed, and he says that the way to eat at his stall is to listen. “Hear, and your soul will live.” A few of his words, taken slowly, may go further than you expect.
  actionStep: >-
    The next time you reach for your phone without a reason, stop and ask what you are hungry for. Tell God, and reread his invitation in this passage.
  promptId: growth-17

- date: 08-30
  title: Lost, and Then Led
  passageRef: Psalm 107:4-9
  passageText: "They wandered in the wilderness in a desert way. They found no city to live in. Hungry and thirsty, their soul fainted in them. Then they cried to Yahweh in their trouble, and he delivered them out of their distresses, he led them also by a straight way, that they might go to a city to live in. Let them praise Yahweh for his loving kindness, for his wonderful deeds to the children of men! For he satisfies the longing soul. He fills the hungry soul with good."
  reflection: |
    Psalm 107 is a gathering at which rescued people take turns telling what happened to them. Later we will hear from prisoners, the sick, and sailors caught in a storm. The first to speak are travelers who lost their way in the desert. Some of the others admit to having brought their trouble on themselves, but no blame is attached to these. They just couldn’t find the road, and the water ran out, and “their soul fainted in them.”

    Their whole contribution to the rescue was a shout. “Then they cried to Yahweh in their trouble,” and he led them to a town with wells and bread and neighbors. They still had to walk there, but now the walking was getting them somewhere.

    The psalm asks one thing of such people, which is that they say so. Relief is quickly forgotten; within a month the answered prayer has become normal life and we are worried about something else. Telling the story keeps it from fading. It also does something for the listener who is still out among the dunes and needs to hear from a survivor that “he satisfies the longing soul.” If that listener is you today, begin where they did, with the cry.
  actionStep: >-
    Tell someone, in three or four sentences, about a time when you were at a loss and God brought you through.
  promptId: journey-20

- date: 08-31
  title: The Last Day of the Feast
  passageRef: John 7:37-39
  passageText: "Now on the last and greatest day of the feast, Jesus stood and cried out, “If anyone is thirsty, let him come to me and drink! He who believes in me, as the Scripture has said, from within him will flow rivers of living water.” But he said this about the Spirit, which those believing in him were to receive. For the Holy Spirit was not yet given, because Jesus wasn’t yet glorified."
  reflection: |
    For a week Jerusalem has been thinking about water. At the Feast of Booths the people camped in shelters to remember the wilderness, where God gave their ancestors a drink from a rock. They prayed for the coming rains, and priests carried water up to the temple and poured it out by the altar. Now it is the final day, and soon everyone will pack up and go home. Jesus stands and shouts, “If anyone is thirsty, let him come to me and drink!”

    He is calling to people who have just had a whole week of worship. It is possible to attend everything and still be dry, and he doesn’t scold anyone for that.

    The promise is out of all proportion to the request. You come for a mouthful, and he speaks of “rivers of living water” flowing from within. John explains that he meant the Holy Spirit, who would be given once Jesus had died and risen.

    Rivers are for the benefit of everything along their banks, so other people will be refreshed by what God does in you. But keep to the order Jesus gives. If you have been straining to be a source for everybody, your part today is to drink.
  actionStep: >-
    Cup your hands under a running tap until they overflow. Pray, “Jesus, I am thirsty. Fill me with your Spirit.”
  promptId: scripture-21
