# Abiding in Christ
- date: 05-01
  title: What a Branch Does
  passageRef: John 15:4-5
  passageText: "Remain in me, and I in you. As the branch can’t bear fruit by itself unless it remains in the vine, so neither can you, unless you remain in me. I am the vine. You are the branches. He who remains in me and I in him bears much fruit, for apart from me you can do nothing."
  reflection: |
    With one night left and so much still to say, Jesus talked to his friends about grapevines. They were about to lose the sight of him, and they would soon have a whole world to reach. For all of that, the instruction he repeats most is “Remain in me.”

    Anyone at that table could picture it. A branch does not strain to produce grapes. It stays joined to the vine, the sap rises, and in time there is fruit. Cut it off and it may look green for a day or two, but nothing more will come of it. “Apart from me you can do nothing” is a plain description of how the life gets in.

    He also says, “and I in you,” so the holding on is mutual. Our side of it is made of simple things, which he goes on to name: keeping his words in us, asking for what we need, loving one another. When you feel unfruitful, the instinct is to try harder at the far end of the branch. Attend first to the place where you are joined to him.
  actionStep: >-
    Find a plant or tree and look closely at the point where one stem joins another. Stay there a minute and pray, “Keep me joined to you, Jesus.”
  promptId: growth-16

- date: 05-02
  title: Green in the Year of Drought
  passageRef: Jeremiah 17:7-8
  passageText: "Blessed is the man who trusts in Yahweh, and whose confidence is in Yahweh. For he will be as a tree planted by the waters, who spreads out its roots by the river, and will not fear when heat comes, but its leaf will be green, and will not be concerned in the year of drought. It won’t cease from yielding fruit."
  reflection: |
    Jeremiah’s tree gets the same weather as everything around it. The heat comes, and then a whole “year of drought.” Just before these verses he has described a shrub in the salt desert, his picture of a person who relies on human strength alone. Judah’s leaders were living that way, hoping that the right alliance would save them from Babylon. The shrub and the tree stand under one sky, and the difference between them is underground. The tree “spreads out its roots by the river,” so it has a supply that does not depend on rain.

    It is worth knowing that the man who gave us this serene image was often frightened and miserable. Later in this very chapter he begs God to heal him and not to be a terror to him. Trust, for Jeremiah, evidently included telling God how hard things were. That was how his roots reached the water. So an anxious day is no proof that you are the shrub. Roots grow in the dark, a little at a time, toward whatever sustains them, and each worry that you turn into a prayer sends one a bit farther toward the river.
  actionStep: >-
    Water a plant, or fill a glass for yourself. While the water runs, tell God which part of your life feels driest.
  promptId: growth-01

- date: 05-03
  title: The Way You Began
  passageRef: Colossians 2:6-7
  passageText: "As therefore you received Christ Jesus, the Lord, walk in him, rooted and built up in him, and established in the faith, even as you were taught, abounding in it in thanksgiving."
  reflection: |
    How did you first come to Christ? For some it was a particular day, and for others it began before they can remember. Either way, Paul’s verb fits: you “received” him. You came with empty hands and were given more than you understood.

    The believers in Colossae were being told that this was fine for beginners. Serious people, it was suggested, move on to special knowledge and stricter rules. Paul replies that the way in is also the way forward. As you received him, “walk in him.”

    He then mixes his pictures cheerfully. They are to be “rooted” like a tree and “built up” like a house, all while walking. Trees and houses do have this in common: they grow taller by staying on the same spot. Maturity means going further into the Christ you already know.

    There will always be someone offering the secret that your spiritual life has been missing. Paul’s safeguard is “thanksgiving,” and plenty of it. A person who regularly goes over what they have been given in Jesus is hard to convince that they have been shortchanged.
  actionStep: >-
    Recall the first prayer, song, or verse about Jesus that you ever learned. Say or sing it now, and thank him that it is still true.
  promptId: journey-01

- date: 05-04
  title: Envying the Sparrows
  passageRef: Psalm 84:1-4
  passageText: "How lovely are your dwellings, Yahweh of Armies! My soul longs, and even faints for the courts of Yahweh. My heart and my flesh cry out for the living God. Yes, the sparrow has found a home, and the swallow a nest for herself, where she may have her young, near your altars, Yahweh of Armies, my King, and my God. Blessed are those who dwell in your house. They are always praising you."
  reflection: |
    Somewhere far from Jerusalem, a pilgrim is feeling jealous of the birds. He remembers how they dart about the temple courts and tuck their nests into the stonework. He can visit only now and then, after a long journey, while they get to live there. “The sparrow has found a home, and the swallow a nest for herself.”

    His longing is almost physical. “My heart and my flesh cry out for the living God.” Lovely as the building is, what he misses is the one who dwells in it. And he has observed something about that God. He is “Yahweh of Armies,” commander of all heaven’s forces, and a swallow thinks his altar a safe place to raise her chicks. No one shoos her away.

    We tend to count a sense of distance from God as a failure. This psalm treats it as homesickness, and you can only be homesick for a place where you belong. The wish to pray more, or to feel again what you once felt in worship, is already a kind of love. Let it draw you toward him. A house with room for sparrows has room for you.
  actionStep: >-
    Step outside or open a window and watch or listen for a bird. Tell God what you miss about being close to him.
  promptId: journey-12

- date: 05-05
  title: Like the Dew
  passageRef: Hosea 14:4-7
  passageText: "I will heal their waywardness. I will love them freely; for my anger is turned away from him. I will be like the dew to Israel. He will blossom like the lily, and send down his roots like Lebanon. His branches will spread, and his beauty will be like the olive tree, and his fragrance like Lebanon. Men will dwell in his shade. They will revive like the grain, and blossom like the vine. Their fragrance will be like the wine of Lebanon."
  reflection: |
    After thirteen chapters of heartbreak, the book of Hosea ends in a garden. Israel has chased other gods the way an unfaithful spouse chases lovers, and the prophet has not spared them the consequences. At last he urges them to come home, and even gives them the words to say. These verses are God’s reply. “I will heal their waywardness. I will love them freely.”

    He speaks of their wandering as something he can heal, which is good news for anyone who has tried to stop by willpower. And he chooses a surprising image for himself: “I will be like the dew.” Through the long rainless months in that land, dew keeps plants alive. It arrives overnight, without a sound, and nobody sees it fall. From so slight a thing come lilies, deep roots, and spreading branches, until a people who had been withering can offer shade to others.

    You may be hoping that God will change you by some great downpour. He can. Very often, though, he restores a person by small mercies, renewed each morning and gone from view by noon. Give them time before you conclude that nothing is happening.
  actionStep: >-
    Bring to mind a fault you keep returning to. Ask God to heal it, and then say his answer aloud: “I will love them freely.”
  promptId: scripture-27

- date: 05-06
  title: Strength to Be Loved
  passageRef: Ephesians 3:14-19
  passageText: "For this cause, I bow my knees to the Father of our Lord Jesus Christ, from whom every family in heaven and on earth is named, that he would grant you, according to the riches of his glory, that you may be strengthened with power through his Spirit in the inner person, that Christ may dwell in your hearts through faith, to the end that you, being rooted and grounded in love, may be strengthened to comprehend with all the saints what is the width and length and height and depth, and to know Christ’s love which surpasses knowledge, that you may be filled with all the fullness of God."
  reflection: |
    From prison, Paul prays that his friends will be made strong, and the reason he gives is unexpected. We usually want strength in order to get something done or get through something. He wants them “strengthened to comprehend” how much Christ loves them. It seems that this love is so large that a person needs help from the Spirit just to take it in.

    He paces it out like a surveyor, “width and length and height and depth,” and never supplies the measurements. Then he asks that they may know what “surpasses knowledge.” That makes sense in the way that you can know the sea by swimming in it, without ever seeing the whole. He adds that this happens “with all the saints.” Each believer has been in a different stretch of the water, and we need one another’s reports.

    Plenty of people can say that God loves them and yet find that the words slide off. Paul would not be shocked. He was writing to Christians, and he still thought it necessary to get on his knees about this. You can ask for the ability to receive love just as you would ask for any other gift.
  actionStep: >-
    Kneel if you are able, or bow your head. Ask God to make you strong enough to believe you are loved, then ask the same for one friend.
  promptId: scripture-30

- date: 05-07
  title: I Have Called You Friends
  passageRef: John 15:12-15
  passageText: "This is my commandment, that you love one another, even as I have loved you. Greater love has no one than this, that someone lay down his life for his friends. You are my friends, if you do whatever I command you. No longer do I call you servants, for the servant doesn’t know what his lord does. But I have called you friends, for everything that I heard from my Father, I have made known to you."
  reflection: |
    A servant is told what to do, and a friend is told what is going on. That is the distinction Jesus draws at his last supper with the disciples. He has held nothing back from them: “everything that I heard from my Father, I have made known to you.” They have been let in on what he cares about most, and so he gives them a new name. “I have called you friends.”

    Consider when he says it. He knows that within hours they will scatter, and that one will swear he never knew him. He speaks of a love that lays down its life for its friends, and the next day he does so, for these very men. The friendship rests on his loyalty to them. He does expect them to keep his command, and the command is to pass along what they have been given: “love one another, even as I have loved you.”

    It is possible to serve Jesus for years like a conscientious employee, reporting in and hoping not to disappoint. He is offering more than that. Friends confide in each other, and they sometimes spend time together with no business to discuss.
  actionStep: >-
    Talk to Jesus for three minutes the way you would catch up with a close friend. Tell him what is going on, without making any requests.
  promptId: gratitude-09

# The Spirit who helps
- date: 05-08
  title: The One Who Reminds You
  passageRef: John 14:25-27
  passageText: "I have said these things to you while still living with you. But the Counselor, the Holy Spirit, whom the Father will send in my name, will teach you all things, and will remind you of all that I said to you. Peace I leave with you. My peace I give to you; not as the world gives, I give to you. Don’t let your heart be troubled, neither let it be fearful."
  reflection: |
    Nobody at the last supper was taking notes. Jesus was saying the most important things the disciples would ever hear, and they were tired, confused, and alarmed by his talk of leaving. They must have wondered how they would hold on to any of it. He tells them that it will not all depend on them. The Father will send the Holy Spirit, who “will teach you all things, and will remind you of all that I said to you.”

    Then, like a man making his will, he names what he is leaving them. “My peace I give to you.” The world can give peace only when conditions allow. This peace belongs to someone who is about to be arrested and knows it, so it can survive a bad night. When he says, “Don’t let your heart be troubled,” he is speaking as a friend who has been troubled himself that same evening.

    Fear makes people forgetful. Things you were sure of last week can go clean out of your head. Jesus has provided for that. When a line of Scripture or an old hymn surfaces just as you need it, you have good reason to say thank you.
  actionStep: >-
    Ask the Holy Spirit to remind you of one thing Jesus said. Wait a minute, and carry whatever comes. If nothing does, take “My peace I give to you.”
  promptId: scripture-01

- date: 05-09
  title: Eldad and Medad
  passageRef: Numbers 11:26-29
  passageText: "But two men remained in the camp. The name of one was Eldad, and the name of the other Medad; and the Spirit rested on them. They were of those who were written, but had not gone out to the Tent; and they prophesied in the camp. A young man ran, and told Moses, and said, “Eldad and Medad are prophesying in the camp!” Joshua the son of Nun, the servant of Moses, one of his chosen men, answered, “My lord Moses, forbid them!” Moses said to him, “Are you jealous for my sake? I wish that all Yahweh’s people were prophets, that Yahweh would put his Spirit on them!”"
  reflection: |
    Two men miss the meeting and receive the Spirit anyway. Moses has told God that he cannot carry the people alone any longer, and God has had him gather seventy elders at the Tent to share the load. Eldad and Medad are on the list but, for reasons we are never told, have stayed in the camp. The Spirit finds them there, and they begin to prophesy among the tents and cooking fires.

    A young man runs to report it. Joshua, who has served Moses since his youth, is indignant: “My lord Moses, forbid them!” He means it loyally. If this can happen just anywhere, what becomes of his master’s position?

    Moses has no interest in being protected. “Are you jealous for my sake?” he asks. He only wishes that God would put his Spirit on every one of them, a wish that began to come true at Pentecost.

    It can sting when God works through someone outside our circle, or gives another person the very gift we thought was ours. Moses had been tired enough to know better. He looked at two more people filled with the Spirit and saw help arriving.
  actionStep: >-
    Think of someone who does well what you also try to do. Ask God to give them even more success at it, and tell them something you admire.
  promptId: growth-10

- date: 05-10
  title: Times and Seasons
  passageRef: Acts 1:6-8
  passageText: "Therefore when they had come together, they asked him, “Lord, are you now restoring the kingdom to Israel?” He said to them, “It isn’t for you to know times or seasons which the Father has set within his own authority. But you will receive power when the Holy Spirit has come upon you. You will be witnesses to me in Jerusalem, in all Judea and Samaria, and to the uttermost parts of the earth.”"
  reflection: |
    The last question the disciples ever put to Jesus before his ascension is about the schedule. “Lord, are you now restoring the kingdom to Israel?” It is a reasonable thing to ask. He has risen from the dead and spent forty days speaking about God’s Kingdom, and their people have been waiting for centuries.

    He does not mock the hope, but he declines to give a date. The “times or seasons” are in the Father’s keeping. In place of the information they wanted, he promises something they had not asked for: “you will receive power when the Holy Spirit has come upon you.” And he widens their map. They were thinking of one nation, and he mentions Samaria, which they would rather avoid, and then “the uttermost parts of the earth.”

    Many of our prayers come down to asking when. It is hard to be told that we do not need to know. Yet the disciples were not left idle or empty while they waited. They were to be witnesses, people who simply say what they have seen, beginning in the city where they already were. The same help and the same work are available to you in the meantime.
  actionStep: >-
    Tell God the one thing you most want a date for. Then ask for the Spirit’s strength for the hours between now and bedtime.
  promptId: growth-02

- date: 05-11
  title: Grace to the Capstone
  passageRef: Zechariah 4:6-7
  passageText: "Then he answered and spoke to me, saying, “This is Yahweh’s word to Zerubbabel, saying, ‘Not by might, nor by power, but by my Spirit,’ says Yahweh of Armies. Who are you, great mountain? Before Zerubbabel you are a plain; and he will bring out the capstone with shouts of ‘Grace, grace, to it!’”"
  reflection: |
    For the better part of twenty years, the temple in Jerusalem had been a foundation with weeds in it. The returned exiles had started well, met opposition, and stopped. Zerubbabel, the governor, was responsible for finishing. He was descended from King David, but he had no throne, no army, and a discouraged workforce. The job must have looked like a mountain.

    God’s message to him comes with a vision of a lampstand, fed with oil straight from two olive trees so that no one has to keep refilling it. “Not by might, nor by power, but by my Spirit.” Zerubbabel will still have to organize the crews and lift the stones. What he is spared is having to be the source of supply. And he is given a glimpse of the final day, when the top stone goes into place and the crowd shouts, “Grace, grace, to it!” Everyone will know how it got built.

    Some good task of yours may have been stalled so long that you dislike thinking about it. Your lack of resources is real, and God was aware of it when he gave you the work. Ask for his Spirit, and go and pick up one stone.
  actionStep: >-
    Choose a worthwhile task that has stalled. Pray, “By your Spirit, Lord,” and give it three minutes, even if that only means getting out what you need.
  promptId: growth-27

- date: 05-12
  title: The Spirit of Adoption
  passageRef: Romans 8:14-17
  passageText: "For as many as are led by the Spirit of God, these are children of God. For you didn’t receive the spirit of bondage again to fear, but you received the Spirit of adoption, by whom we cry, “Abba! Father!” The Spirit himself testifies with our spirit that we are children of God; and if children, then heirs: heirs of God and joint heirs with Christ, if indeed we suffer with him, that we may also be glorified with him."
  reflection: |
    In a Roman household, a slave and a son might live under the same roof and do some of the same chores. The difference showed when something got broken. One had reason to dread the master’s step, and the other could not be dismissed. Paul’s readers in Rome, some of them slaves themselves, knew exactly what he meant by “the spirit of bondage again to fear.”

    That, he says, is not what you were given. “You received the Spirit of adoption.” An adopted child has been chosen on purpose and has a full share in the inheritance. The evidence Paul points to is a cry: “Abba! Father!” It is what Jesus prayed in Gethsemane, on the worst night of his life. Paul is frank that God’s children suffer, as Christ did. When they do, they know whom to call.

    It can take a long time for an adopted child to feel as secure as they really are, especially if earlier homes were unkind. God understands that. His Spirit “testifies with our spirit,” patiently telling us again whose we are. Even a prayer that gets no further than its first word shows that he is at work in you.
  actionStep: >-
    For two minutes, pray with a single word. Say “Abba” or “Father” each time you breathe out, and add nothing to it.
  promptId: scripture-24

- date: 05-13
  title: Sawdust and the Spirit
  passageRef: Exodus 31:1-5
  passageText: "Yahweh spoke to Moses, saying, “Behold, I have called by name Bezalel the son of Uri, the son of Hur, of the tribe of Judah. I have filled him with the Spirit of God, in wisdom, and in understanding, and in knowledge, and in all kinds of workmanship, to devise skillful works, to work in gold, and in silver, and in bronze, and in cutting of stones for setting, and in carving of wood, to work in all kinds of workmanship.”"
  reflection: |
    One of the first people the Bible describes as filled with God’s Spirit is a craftsman. Moses has been on the mountain receiving detailed plans for the tabernacle, with its carved wood, hammered gold, and precious stones. He may well have been wondering who could make such things. God already has someone in mind, and knows his father and grandfather too. “I have called by name Bezalel.”

    The gifts he is given sound like those of a prophet or a king: wisdom, understanding, and knowledge. In Bezalel’s case they come out through the fingers. He can tell how hot the metal needs to be and which way the grain runs. He is able “to devise skillful works,” so even the designing is part of it. His people had lately been slaves, making bricks to a quota. Now one of them is asked to make something beautiful.

    We can be quick to decide which abilities count as spiritual. Someone who cannot lead a prayer without blushing may be able to repair an engine, balance the books, or ice a cake with real understanding. God takes an interest in such skill. He gave it, and he has uses for it.
  actionStep: >-
    Look at your hands and name one thing they know how to do well. Thank God for it, and offer that skill to someone who could use it this week.
  promptId: gratitude-25

- date: 05-14
  title: Fruit Takes Time
  passageRef: Galatians 5:22-25
  passageText: "But the fruit of the Spirit is love, joy, peace, patience, kindness, goodness, faith, gentleness, and self-control. Against such things there is no law. Those who belong to Christ have crucified the flesh with its passions and lusts. If we live by the Spirit, let’s also walk by the Spirit."
  reflection: |
    Read Paul’s famous list as an exam and you will probably be discouraged by the fourth item. Love, joy, peace, patience: most of us can think of a recent failure in each. But he calls these things “the fruit of the Spirit,” and the name tells us who grows them.

    The churches in Galatia had been persuaded that more rules would make them holy, and the result was that they were biting and devouring one another. Paul points them to a different source. A law can forbid cruelty, but it has never made anyone gentle. That takes a new life on the inside, and those who belong to Christ have been given one. Their part is to turn from the old ways and “walk by the Spirit,” one ordinary step after another.

    Fruit comes slowly, and for much of the time it is small, hard, and green. You will not see a change by checking every hour. Compare yourself with five years ago, though, and you may find that you apologize sooner, or that some old irritation has lost its grip. Other people often taste the fruit before the tree knows it is there.
  actionStep: >-
    Read the nine qualities slowly and stop at the one you have seen most clearly in someone you know. Tell that person today.
  promptId: journey-21

# Life together
- date: 05-15
  title: Bread from House to House
  passageRef: Acts 2:42-47
  passageText: "They continued steadfastly in the apostles’ teaching and fellowship, in the breaking of bread, and prayer. Fear came on every soul, and many wonders and signs were done through the apostles. All who believed were together, and had all things in common. They sold their possessions and goods, and distributed them to all, according as anyone had need. Day by day, continuing steadfastly with one accord in the temple, and breaking bread at home, they took their food with gladness and singleness of heart, praising God, and having favor with all the people. The Lord added to the assembly day by day those who were being saved."
  reflection: |
    What do you do the morning after Pentecost? Three thousand people have been baptized, many of them far from home, and there is no building or handbook. Luke tells us that they kept at four things: “the apostles’ teaching and fellowship,” “the breaking of bread, and prayer.” The wind and fire had come once. These came “day by day.”

    There were miracles too, but Luke seems just as impressed by what happened to people’s belongings. When someone was in need, someone else sold something. This is likely to happen among people who eat together often, since it is hard to sit across from a person every evening without learning what they lack. And they were happy. “They took their food with gladness,” and the neighbors could see it.

    No church has lived up to this paragraph all the time, including that one, which had its first scandal within three chapters. It would be a pity to use it only as a stick for beating your own congregation. Everything in it can be begun on a small scale by anyone who has a table, a little food, and a willingness to ask how someone is really doing.
  actionStep: >-
    Invite one person to share a meal or a cup of something with you, and suggest an actual day. Keep it simple enough that you will not cancel.
  promptId: gratitude-21

- date: 05-16
  title: Oil and Dew
  passageRef: Psalm 133:1-3
  passageText: "See how good and how pleasant it is for brothers to live together in unity! It is like the precious oil on the head, that ran down on the beard, even Aaron’s beard, that came down on the edge of his robes, like the dew of Hermon, that comes down on the hills of Zion; for there Yahweh gives the blessing, even life forever more."
  reflection: |
    Pilgrims sang this little psalm on the way up to Jerusalem, at close quarters with relatives and strangers from every tribe. They knew that living together in unity cannot be taken for granted. Their own Scriptures told of Cain and Abel, Jacob and Esau, and Joseph and the ten who sold him. When brothers do get along, it deserves a song: “See how good and how pleasant it is.”

    Two comparisons follow, and both are wet. First comes the fragrant oil poured on Aaron when he was made priest, so much that it ran through his beard and onto his robes. Next is the heavy dew of Mount Hermon in the far north, imagined as falling on the dry hills of Zion. In each picture something comes down from above and spreads farther than you would expect. Unity is a gift of that sort. We can welcome it or spoil it, but it starts with God.

    Discord gets our attention easily, while harmony can go on for years without a mention. The psalm’s first word asks us to look. Somewhere in your life, people who are quite unlike each other are getting along, and God’s blessing is there.
  actionStep: >-
    Send a message to a group you belong to, or to one member of it, saying what you enjoy about being among them.
  promptId: journey-17

- date: 05-17
  title: Steady Until Sunset
  passageRef: Exodus 17:11-12
  passageText: "When Moses held up his hand, Israel prevailed. When he let down his hand, Amalek prevailed. But Moses’ hands were heavy; so they took a stone, and put it under him, and he sat on it. Aaron and Hur held up his hands, the one on the one side, and the other on the other side. His hands were steady until sunset."
  reflection: |
    Try holding your arms above your head for five minutes and you will have some sympathy for Moses. Israel has been attacked in the wilderness by Amalek, and he has climbed a hill with the staff of God while Joshua leads the defense below. As long as his hands are raised, the people prevail. He knows what depends on it, and he still cannot do it. “Moses’ hands were heavy.”

    Aaron and Hur do not give him a talk about perseverance. They find him a rock to sit on. Then they stand on either side and take the weight of one arm each, for hours, until their own shoulders must have ached. The account says, “His hands were steady until sunset,” and it is content to call them his hands, though three men were keeping them up.

    God could have given Moses tireless muscles. He gave him two companions who had come up the hill and were paying attention. When a long trouble has left you too weary to pray, it is perfectly faithful to say so and let others do it for a while. On another day you will be the one standing alongside.
  actionStep: >-
    If you are worn out, ask one person to pray for you today. If you have strength to spare, tell someone weary that you are praying for them, and do it now.
  promptId: gratitude-16

- date: 05-18
  title: No Spare Parts
  passageRef: 1 Corinthians 12:18-22
  passageText: "But now God has set the members, each one of them, in the body, just as he desired. If they were all one member, where would the body be? But now they are many members, but one body. The eye can’t tell the hand, “I have no need for you,” or again the head to the feet, “I have no need for you.” No, much rather, those members of the body which seem to be weaker are necessary."
  reflection: |
    Paul imagines a body in which the parts have started talking, and the eye is being rude to the hand. “I have no need for you,” it says. The head takes the same line with the feet. It is a comic scene, since an eye that wants something has no way of picking it up, and a head without feet is going nowhere. The Corinthians may have laughed before they recognized themselves. They had been ranking one another by their gifts, with the impressive speakers on top.

    Against this Paul sets a simple fact: God has placed each member “just as he desired.” Then he goes beyond asking the strong to be nice. The members that “seem to be weaker are necessary.” The church cannot be itself without the person who is housebound, the one who learns slowly, or the one who can only sit at the back and cry.

    That may correct the way you look at someone else. It may equally correct the way you look at yourself, if you have been assuming that nobody would miss you. Many of the organs that keep us alive are soft and never seen, and the body would know at once if they were gone.
  actionStep: >-
    Think of someone in your church or community whose part is easily overlooked. Thank them, and say specifically what would be missing without them.
  promptId: gratitude-12

- date: 05-19
  title: Someone to Lift You Up
  passageRef: Ecclesiastes 4:9-12
  passageText: "Two are better than one, because they have a good reward for their labor. For if they fall, the one will lift up his fellow; but woe to him who is alone when he falls, and doesn’t have another to lift him up. Again, if two lie together, then they have warmth; but how can one keep warm alone? If a man prevails against one who is alone, two shall withstand him; and a threefold cord is not quickly broken."
  reflection: |
    The Preacher of Ecclesiastes finds fault with nearly everything, so it means something when he recommends friendship. He has just been watching a man who has no family or companion and who works without end, piling up money and never asking whom it is for. With that lonely figure in mind he says, “Two are better than one.”

    His reasons are entirely practical, and they read like advice for a journey on foot. You may fall into a ditch. The night will be cold. There could be robbers. He does not suggest that a good companion prevents any of these things, only that each goes very differently when someone is there. The passage is often read at weddings, but it is meant for anyone who has a road to travel.

    A cord is made by twisting strands together before there is any load on it. Friendships are mostly made that way too, through small, unnecessary contacts in uneventful weeks. If you feel short of such people at present, you are far from the only one, and somebody you know is probably wishing that another person would go first.
  actionStep: >-
    Contact someone you have been meaning to get in touch with. You need no reason beyond saying that they came to mind and asking how they are.
  promptId: growth-14

- date: 05-20
  title: Through the Roof
  passageRef: Mark 2:3-5
  passageText: "Four people came, carrying a paralytic to him. When they could not come near to him for the crowd, they removed the roof where he was. When they had broken it up, they let down the mat that the paralytic was lying on. Jesus, seeing their faith, said to the paralytic, “Son, your sins are forgiven you.”"
  reflection: |
    First there would have been a scraping noise overhead, then dirt falling on the listeners, then daylight. Four people had carried a paralyzed man to the house in Capernaum and found the doorway packed. They could have said that they had tried. Instead they hauled him up to the flat roof and dug a hole in it big enough for a grown man on a mat.

    Mark writes that Jesus responded on “seeing their faith.” What he actually saw was four dusty faces around a hole. The man himself has not said a word, and we do not know how much hope he had left. He got there on the determination of his friends. Jesus calls him “Son,” and begins with a gift no one had thought to request: “your sins are forgiven you.” He never says that sin caused the paralysis, and shortly he will have the man walking as well.

    Praying for someone is much like taking a corner of that mat. You cannot mend them, and you may not even know what they need most. Your job is to get them in front of Jesus, who can see the whole person, and to be a little stubborn about it.
  actionStep: >-
    Choose someone who may be unable to pray for themselves just now. Picture lowering them gently in front of Jesus, say their name, and leave them with him.
  promptId: scripture-14

- date: 05-21
  title: Restoring Gently
  passageRef: Galatians 6:1-2
  passageText: "Brothers, even if a man is caught in some fault, you who are spiritual must restore such a one in a spirit of gentleness; looking to yourself so that you also aren’t tempted. Bear one another’s burdens, and so fulfill the law of Christ."
  reflection: |
    Sooner or later someone you know will be “caught in some fault,” and you will have to decide what to do with the knowledge. The easy courses are to talk about them or to drift away. Paul has just finished listing the fruit of the Spirit, and this is his first example of what it is for. Spiritual people are the ones who go and help the person up.

    The aim is to “restore,” and the manner is “gentleness.” Restoring does involve naming what went wrong, and where others have been hurt, it includes protecting them. But Paul tells the helper to keep one eye on their own heart, “so that you also aren’t tempted.” You could fall in the same way. You could also fall by enjoying your position.

    Then he broadens it: “Bear one another’s burdens.” The Galatians had been eager for a law to keep, and he gives them “the law of Christ,” who got under our load himself. To carry part of something you have to stand close to the person holding it. Often that starts with hearing the whole story, and still being there when it is over.
  actionStep: >-
    Ask someone who is having a hard time, “What is one thing I could take off your hands this week?” Have a small offer ready in case they cannot think of one.
  promptId: growth-09

# Faith handed on
- date: 05-22
  title: We Will Not Hide Them
  passageRef: Psalm 78:1-4
  passageText: "Hear my teaching, my people. Turn your ears to the words of my mouth. I will open my mouth in a parable. I will utter dark sayings of old, Which we have heard and known, and our fathers have told us. We will not hide them from their children, telling to the generation to come the praises of Yahweh, his strength, and his wondrous deeds that he has done."
  reflection: |
    Everything you know about God reached you because somebody did not keep it to themselves. Asaph begins his long psalm by acknowledging the debt. These are things “we have heard and known, and our fathers have told us.” Then he makes a promise on behalf of his own generation: “We will not hide them from their children.”

    “Hide” is a telling choice of word. Few people set out to conceal their faith from the young. It gets hidden by being left unsaid, because we are shy, or assume they will pick it up, or feel that our own record disqualifies us. On that last point the rest of the psalm is a relief. It runs to seventy-two verses, and most of them are about how badly the ancestors behaved. They grumbled, forgot, and rebelled, and God went on feeding and forgiving them. The subject of the story is “his strength, and his wondrous deeds.”

    So you do not need an exemplary life, or children of your own, to take your place in the line. You need one true account of God’s patience with you, and someone newer to the road who has never heard it.
  actionStep: >-
    Put one thing God has done for you into three sentences, simple enough for a ten-year-old. Say them aloud so that they are ready when the chance comes.
  promptId: journey-18

- date: 05-23
  title: A Basket in the Reeds
  passageRef: Exodus 2:1-4
  passageText: "A man of the house of Levi went and took a daughter of Levi as his wife. The woman conceived and bore a son. When she saw that he was a fine child, she hid him three months. When she could no longer hide him, she took a papyrus basket for him, and coated it with tar and with pitch. She put the child in it, and laid it in the reeds by the river’s bank. His sister stood far off, to see what would be done to him."
  reflection: |
    Pharaoh has ordered every Hebrew baby boy thrown into the Nile, and one mother has spent three months muffling every cry. Now her son is too big and too loud to hide. So she gets a papyrus basket and coats it “with tar and with pitch.” You can imagine how thoroughly she went over the seams. She puts him in, sets it among the reeds where the current will not take it, and lets go.

    God is not mentioned in these verses. No angel has told her that the child is Moses, or that a princess will come down to bathe, or that he will soon be back in her arms. She does all that love can think of, and then comes to the end of what she can do. His sister stands at a distance “to see what would be done to him.”

    Anyone who cares for another person arrives at that riverbank eventually. Someone you love goes into an operating room, or a new city, or a choice you cannot make for them. Not every such story turns out as this one did. But the God who seemed absent from the scene had seen his people’s misery, and he was already at work.
  actionStep: >-
    Cup your hands and name someone you cannot protect as you would like to. Lower your hands, open them, and ask God to watch over that person.
  promptId: growth-06

- date: 05-24
  title: Lois and Eunice
  passageRef: 2 Timothy 1:3-7
  passageText: "I thank God, whom I serve as my forefathers did, with a pure conscience. How unceasing is my memory of you in my petitions, night and day longing to see you, remembering your tears, that I may be filled with joy; having been reminded of the sincere faith that is in you, which lived first in your grandmother Lois, and your mother Eunice, and, I am persuaded, in you also. For this cause, I remind you that you should stir up the gift of God which is in you through the laying on of my hands. For God didn’t give us a spirit of fear, but of power, love, and self-control."
  reflection: |
    When Paul wants to put courage into Timothy, he reminds him of his grandmother. The apostle is in prison, expecting to die, and his young colleague is facing hard work without him. Paul remembers Timothy’s tears. He also remembers two women, Lois and Eunice, in whom a “sincere faith” lived before it lived in him. We know almost nothing else about them, except that the boy in their house grew up knowing the Scriptures.

    Only after all this affection does Paul give an instruction: “stir up the gift of God which is in you.” It is what you do to a fire that has burned low, and it assumes that the coals are still alight. The line that follows, “God didn’t give us a spirit of fear,” is sometimes quoted as a rebuke to nervous people. In its place it is a hand on the shoulder, from someone who prays for Timothy night and day.

    Your Lois may have been a relative, a teacher, or a friend who turned up late in your life. Their faith held through troubles of their own. The God who gave them “power, love, and self-control” has the same to give you.
  actionStep: >-
    Name the person whose faith first warmed yours. If you can reach them, send your thanks. If you cannot, tell God what you would have said.
  promptId: journey-02

- date: 05-25
  title: Twelve Stones from the Jordan
  passageRef: Joshua 4:5-7
  passageText: "Joshua said to them, “Cross before the ark of Yahweh your God into the middle of the Jordan, and each of you pick up a stone and put it on your shoulder, according to the number of the tribes of the children of Israel; that this may be a sign among you, that when your children ask in the future, saying, ‘What do you mean by these stones?’ then you shall tell them, ‘Because the waters of the Jordan were cut off before the ark of Yahweh’s covenant. When it crossed over the Jordan, the waters of the Jordan were cut off. These stones shall be for a memorial to the children of Israel forever.’”"
  reflection: |
    While the riverbed is still dry, Joshua sends twelve men back into the middle of it. The whole nation has just crossed the Jordan at flood time, and there is a land ahead to be entered, yet the first order of business is to collect rocks. Each man is to hoist one onto his shoulder, so these are no pebbles. They come from the spot where the priests stood with the ark, a place that will shortly be underwater again.

    Surely no one could forget such a day. Joshua knows better. These people’s parents walked through the Red Sea and were complaining within the week. So he builds something that will sit in plain view looking odd, until a child asks, “What do you mean by these stones?” Then some adult will have to tell the story, and in telling it will remember it too.

    Answered prayers fade surprisingly fast. The crisis closes over, the next one arrives, and we face it as though we had never been helped. It is wise to pick something up while the ground is still dry: a date in a margin, a ticket stub, an actual stone.
  actionStep: >-
    Find a small object that can stand for a time God brought you through. Put it where you will see it, and where someone might ask about it.
  promptId: journey-20

- date: 05-26
  title: He Took Them in His Arms
  passageRef: Mark 10:13-16
  passageText: "They were bringing to him little children, that he should touch them, but the disciples rebuked those who were bringing them. But when Jesus saw it, he was moved with indignation, and said to them, “Allow the little children to come to me! Don’t forbid them, for God’s Kingdom belongs to such as these. Most certainly I tell you, whoever will not receive God’s Kingdom like a little child, he will in no way enter into it.” He took them in his arms, and blessed them, laying his hands on them."
  reflection: |
    The disciples thought they were being helpful. Jesus was on his way to Jerusalem, with serious matters on his mind, and here came people with babies and toddlers who could not follow a word of his teaching. So they turned them away. Mark says that when Jesus saw it, “he was moved with indignation.” We learn a good deal about a person from what makes them angry.

    “Allow the little children to come to me!” he says, and adds that the adults have it backward. They suppose that children must become like them to enter God’s Kingdom, when it is they who must “receive” it like a child. Small children have no achievements to present. They are carried in by someone else, and they accept what they are given without asking how they can repay it. In the very next scene, a rich man with an excellent record will find this too hard.

    The parents had hoped for a touch. Jesus gathers the children up in his arms and blesses them, which is more than he was asked to do. On a day when you have nothing to show for yourself, you can come to him on the same terms.
  actionStep: >-
    Pray a blessing by name on a child you know. The next time a child speaks to you, stop what you are doing and give them your whole attention.
  promptId: gratitude-28

- date: 05-27
  title: Naomi’s Arms Are Full
  passageRef: Ruth 4:14-17
  passageText: "The women said to Naomi, “Blessed be Yahweh, who has not left you today without a near kinsman. Let his name be famous in Israel. He shall be to you a restorer of life and sustain you in your old age; for your daughter-in-law, who loves you, who is better to you than seven sons, has given birth to him.” Naomi took the child, laid him in her bosom, and became nurse to him. The women, her neighbors, gave him a name, saying, “A son is born to Naomi”. They named him Obed. He is the father of Jesse, the father of David."
  reflection: |
    The women of Bethlehem had been there on the day Naomi came home. She had buried a husband and two sons in Moab, and she told them to call her bitter, because the Lord had brought her back empty. Ruth was standing beside her as she said it. Grief had made it hard to count a foreign daughter-in-law as anything.

    Now the same women crowd around a newborn, and they gently set the record straight. God “has not left you,” they say. And they make sure that she sees the one who has been there all along, “your daughter-in-law, who loves you, who is better to you than seven sons.” The baby does not replace those who died. Still, Naomi has someone to hold again.

    No sea parts in the book of Ruth. God’s care arrives by way of a loyal young woman, a decent farmer, and some barley. None of them knows that the child will be King David’s grandfather, or that the line will run on to Jesus. When you feel empty, it may take a neighbor to point out who is still standing next to you, and it may be generations before anyone sees all that God was doing.
  actionStep: >-
    Ask yourself who has been steadily there for you without getting much credit. Tell them today that you have seen it.
  promptId: journey-11

- date: 05-28
  title: Even to Gray Hairs
  passageRef: Isaiah 46:3-4
  passageText: "Listen to me, house of Jacob, and all the remnant of the house of Israel, that have been carried from their birth, that have been carried from the womb. Even to old age I am he, and even to gray hairs I will carry you. I have made, and I will bear. Yes, I will carry, and will deliver."
  reflection: |
    Isaiah has just been watching the gods of Babylon leave town. The great statues are strapped onto pack animals, which stagger under the weight. These gods cannot rescue anyone, and in an emergency they become one more thing to be moved. Against that picture, the Lord speaks to his exiled people and tells them that with him it has always been the other way around. They “have been carried from the womb.”

    Parents carry a child for a few years and then, quite rightly, put the child down. In time the child may have to carry them. God expects no such reversal. “Even to old age I am he, and even to gray hairs I will carry you.” His reason is brief: “I have made, and I will bear.” He takes responsibility for what he has created.

    Many of us dread becoming a burden, and growing older sharpens the fear. This passage suggests that our independence was always a little exaggerated. In your strongest year you were being held up every moment. If a time comes when you can do less, or remember less, it will be no new thing for God, and he will not find you heavier.
  actionStep: >-
    Look at the lines on your hands, or at an old photograph of yourself. Think of the years between, and hear God say of the years ahead, “I will carry you.”
  promptId: journey-30

# Songs of joy
- date: 05-29
  title: Come In Singing
  passageRef: Psalm 100:1-5
  passageText: "Shout for joy to Yahweh, all you lands! Serve Yahweh with gladness. Come before his presence with singing. Know that Yahweh, he is God. It is he who has made us, and we are his. We are his people, and the sheep of his pasture. Enter into his gates with thanksgiving, and into his courts with praise. Give thanks to him, and bless his name. For Yahweh is good. His loving kindness endures forever, his faithfulness to all generations."
  reflection: |
    Psalm 100 is a song for the last stretch of the road, when the temple gates are in sight and the crowd begins to pick up speed. It is full of instructions, all of them cheerful: shout, serve, come, enter, give thanks. The invitation goes out to “all you lands,” and there is no audition. Anyone can shout.

    In the middle of the noise is one command of a different kind. “Know that Yahweh, he is God. It is he who has made us, and we are his.” The gladness has something underneath it. You did not have to invent yourself, and you are not running the world. You belong to someone, the way a sheep belongs to a shepherd who is good at his job.

    Being told to rejoice can grate when you feel low, and other psalms will gladly lend you words for sadness. But this one never asks you to claim that your week has been good. The reason it gives is that “Yahweh is good,” and that his faithfulness will outlast you and everyone you worry about. That can be sung honestly in any mood, and sometimes the mood follows the singing in.
  actionStep: >-
    Sing one verse of a hymn or song of praise out loud, however it sounds. If you cannot sing where you are, hum it.
  promptId: gratitude-13

- date: 05-30
  title: Send Portions
  passageRef: Nehemiah 8:10-12
  passageText: "Then he said to them, “Go your way. Eat the fat, drink the sweet, and send portions to him for whom nothing is prepared, for today is holy to our Lord. Don’t be grieved, for the joy of Yahweh is your strength.” So the Levites calmed all the people, saying, “Hold your peace, for the day is holy. Don’t be grieved.” All the people went their way to eat, to drink, to send portions, and to celebrate, because they had understood the words that were declared to them."
  reflection: |
    A whole city is in tears, and its leaders tell everyone to go and have lunch. The people of Jerusalem have stood in the square since early morning while Ezra read from the law and the Levites explained it. Now that they understand it, they can see how far short they have fallen. Weeping seems the only proper response.

    Nehemiah disagrees. “Eat the fat, drink the sweet,” he says, “for today is holy to our Lord.” There will be a day for confession later in the month. First they need to grasp that God has brought them home and is still speaking to them. Remorse alone will not give them the energy to live differently. “The joy of Yahweh is your strength.”

    One more instruction is folded into the feast: “send portions to him for whom nothing is prepared.” Nobody is to be left listening to the party through a wall. So off they go with their covered dishes, celebrating “because they had understood.” If Scripture has only ever made you feel worse about yourself, there is more of it to understand. Keep listening until you reach the part that sends you to the table.
  actionStep: >-
    Set aside something good to eat for a neighbor or a food pantry, or give the price of a meal. Then enjoy something tasty yourself, with thanks.
  promptId: growth-12

- date: 05-31
  title: Elizabeth’s Welcome
  passageRef: Luke 1:41-45
  passageText: "When Elizabeth heard Mary’s greeting, the baby leaped in her womb; and Elizabeth was filled with the Holy Spirit. She called out with a loud voice and said, “Blessed are you among women, and blessed is the fruit of your womb! Why am I so favored, that the mother of my Lord should come to me? For behold, when the voice of your greeting came into my ears, the baby leaped in my womb for joy! Blessed is she who believed, for there will be a fulfillment of the things which have been spoken to her from the Lord!”"
  reflection: |
    Mary has hurried into the hill country carrying news that hardly anyone could be expected to believe. She is young, not yet married, and pregnant by the Holy Spirit. The angel mentioned that her relative Elizabeth was expecting a child in her old age, so that is the door she goes to. She may have spent the journey working out how to explain.

    She gets no further than hello. The unborn John leaps, Elizabeth is filled with the Spirit, and the house rings with her voice: “Blessed are you among women, and blessed is the fruit of your womb!” Elizabeth has waited most of her life for her own miracle, and could be forgiven for wanting to talk about that. She is simply delighted by Mary’s greater one, and honored that “the mother of my Lord” should visit.

    “Blessed is she who believed,” she adds, when there is still nothing to see. It is at this point, after being welcomed by another human being, that Mary sings her great song. People who are trusting God for something hidden often need one friend to say that they see it too. You could be the one who opens the door.
  actionStep: >-
    Think of someone who has taken a step of faith and has nothing to show for it yet. Tell them you are glad they took it.
  promptId: growth-29

# Dated feasts
- date: 2027-05-16
  title: A Flame for Each
  passageRef: Acts 2:1-4
  passageText: "Now when the day of Pentecost had come, they were all with one accord in one place. Suddenly there came from the sky a sound like the rushing of a mighty wind, and it filled all the house where they were sitting. Tongues like fire appeared and were distributed to them, and one sat on each of them. They were all filled with the Holy Spirit, and began to speak with other languages, as the Spirit gave them the ability to speak."
  reflection: |
    Jesus had told them to wait in Jerusalem, and for about ten days that is what they did. They prayed and stayed together. Then, on the morning of the harvest feast of Pentecost, with the city full of pilgrims, came “a sound like the rushing of a mighty wind.” Nobody in the room had worked it up. Luke even mentions that they were sitting down.

    Wind and fire were old signs of God’s presence. At Sinai the fire had rested on the mountaintop, and the people had to keep their distance. Now it divides, and Luke says of the flames that “one sat on each of them.” The apostles receive the gift, and so do believers whose names we will never know. The first thing the Spirit does is to give them other people’s languages, so that travelers in the street hear of God’s works in the speech of their childhood.

    Today the church gives thanks that this gift has never been withdrawn. You are included in that word “each.” And the Spirit still turns people outward, giving them the love and the words to reach someone unlike themselves. We can ask for that as simply as they waited for it.
  actionStep: >-
    Light a candle or stand where you can feel the air move. Pray the church’s old prayer, “Come, Holy Spirit,” and name one person you want to understand better.
  promptId: scripture-21
