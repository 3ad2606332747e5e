# Beginning with God
- date: 01-01
  title: Before the First Morning
  passageRef: Genesis 1:1-5
  passageText: "In the beginning, God created the heavens and the earth. The earth was formless and empty. Darkness was on the surface of the deep and God’s Spirit was hovering over the surface of the waters. God said, “Let there be light,” and there was light. God saw the light, and saw that it was good. God divided the light from the darkness. God called the light “day”, and the darkness he called “night”. There was evening and there was morning, the first day."
  reflection: |
    The Bible opens on a world with no shape and nothing in it, and God is already there. His Spirit hovers over the dark water. Nobody has asked him to begin, and nobody is on hand to help. He says, “Let there be light,” and the light comes, and he takes time to see that it is good.

    By the end of that first day, almost everything remains to be done. No land has appeared. Nothing has put down a root or drawn a breath. God gives names to the day and the night and lets the work stand, unfinished, until tomorrow. Even the order of the hours is kind: evening is mentioned first, so that the day travels from darkness toward morning.

    A new year can look formless too, and it is tempting to fill it at once with plans for becoming a different person. Make your plans, by all means. But God has arrived in this year ahead of you, and he is willing to work one day at a time. Ask him for light enough for this one.
  actionStep: >-
    Open a curtain or switch on a lamp. Stand in the light and pray, “God, you were here before this year began. Begin your good work in me.”
  promptId: journey-04

- date: 01-02
  title: Mercy Among the Ruins
  passageRef: Lamentations 3:21-24
  passageText: "This I recall to my mind; therefore I have hope. It is because of Yahweh’s loving kindnesses that we are not consumed, because his compassion doesn’t fail. They are new every morning. Great is your faithfulness. “Yahweh is my portion,” says my soul. “Therefore I will hope in him.”"
  reflection: |
    “Great is your faithfulness” was first said in a ruined city. Jerusalem had fallen to Babylon, the temple had been burned, and the poet of Lamentations had filled two and a half chapters with grief. Only a few lines earlier, he admits that he has forgotten what well-being feels like.

    Then he does something deliberate. “This I recall to my mind,” he says, like someone going back into a wrecked house for the one thing worth carrying out. The streets look just as they did before. What he retrieves is the character of God, whose compassion has outlasted the walls. The poet has no property left to call his portion, so he claims the Lord himself. Afterward he goes on lamenting, and hope and sorrow share the rest of the book.

    A change of calendar may have changed very little for you. Last year’s troubles have a way of following us over the threshold. You can be truthful about every one of them and still call this to mind: God’s mercies are “new every morning,” including mornings when you wake up sad.
  actionStep: >-
    Put the words “new every morning” where you will see them when you wake, on a note by the bed or as the name of your alarm.
  promptId: gratitude-24

- date: 01-03
  title: Still on the Track
  passageRef: Philippians 3:12-14
  passageText: "Not that I have already obtained, or am already made perfect; but I press on, that I may take hold of that for which also I was taken hold of by Christ Jesus. Brothers, I don’t regard myself as yet having taken hold, but one thing I do: forgetting the things which are behind, and stretching forward to the things which are before, I press on toward the goal for the prize of the high calling of God in Christ Jesus."
  reflection: |
    After years of preaching and planting churches, Paul tells his friends in Philippi that he has not arrived. He says it twice, in case they think he is only being modest. The man writing to them from prison still has more of Christ to know, and he sounds eager about it.

    He pictures a runner, whole body stretched toward the finish, with no attention to spare for the ground already covered. Paul had plenty behind him to stare at. He has just listed his fine ancestry and his spotless religious record, along with the fact that he once persecuted the church. Clearly he can remember all of it. His forgetting is a decision to let neither the achievements nor the shame set his direction.

    And he runs as someone who has already been caught: “I was taken hold of by Christ Jesus.” That grip came first, and it holds when his own pace falters. If one of your resolutions is wobbling by now, you have lost nothing of your standing with God. Pick it up again from where you are. Unfinished people are the only kind in this race.
  actionStep: >-
    Choose one small way to seek Christ this month. Finish the sentence “One thing I do is…” and give that thing a time in tomorrow’s plans.
  promptId: journey-30

- date: 01-04
  title: A Road Where None Was
  passageRef: Isaiah 43:18-19
  passageText: "Don’t remember the former things, and don’t consider the things of old. Behold, I will do a new thing. It springs out now. Don’t you know it? I will even make a way in the wilderness, and rivers in the desert."
  reflection: |
    Why would God, who so often tells his people to remember, suddenly tell them to stop? The verses just before these recall the best memory Israel had, the day he opened a path through the sea and Pharaoh’s chariots sank. It is right after this that he says, “Don’t remember the former things.”

    He is speaking to exiles in Babylon, for whom that story could easily have become a sad one. God did wonders once, for other people, a long time ago. Between them and home lay a great stretch of dry country. So he promises a rescue that turns the old one inside out. Before, he made dry ground in the middle of the water. This time he will put “rivers in the desert.” Anyone watching only for a repeat would miss it.

    We can treasure an earlier chapter of faith so much that we stop expecting another. There was a church you loved, maybe, or a time when prayer came easily. Give thanks for it, and then look around. What God is growing now may be very small, and may look nothing like what he grew before.
  actionStep: >-
    Take a three-minute walk, indoors or out, and ask as you go, “Lord, what new thing have I been walking past?”
  promptId: journey-23

- date: 01-05
  title: Learning to Count Days
  passageRef: Psalm 90:12-14
  passageText: "So teach us to count our days, that we may gain a heart of wisdom. Relent, Yahweh! How long? Have compassion on your servants! Satisfy us in the morning with your loving kindness, that we may rejoice and be glad all our days."
  reflection: |
    Counting is one of the first things we learn, yet this psalm asks God for lessons in it. The prayer, which bears the name of Moses, has been looking steadily at how short life is. People spring up like grass in the morning and fade by evening, while God remains from one generation to the next. Everyone knows this, and somehow we go on living as though our supply of days had no end.

    With so little time in hand, the psalmist asks for “a heart of wisdom,” cries out over how long the trouble has lasted, and then makes a request as homely as breakfast: “Satisfy us in the morning with your loving kindness.” He wants to be full before the day starts. Since the days are few, he would like to be glad in them.

    A person who already feels loved spends time differently. Less of it goes to proving things or keeping up a grudge, and more is left for whoever is in the room. You have been handed this one day. Who should get the best part of it?
  actionStep: >-
    Look over your plans for the next day. Cross off one thing that hardly matters and put a person’s name in its place.
  promptId: growth-30

- date: 01-06
  title: Treasure on the Floor
  passageRef: Matthew 2:9-11
  passageText: "They, having heard the king, went their way; and behold, the star, which they saw in the east, went before them, until it came and stood over where the young child was. When they saw the star, they rejoiced with exceedingly great joy. They came into the house and saw the young child with Mary, his mother, and they fell down and worshiped him. Opening their treasures, they offered to him gifts: gold, frankincense, and myrrh."
  reflection: |
    The wise men went to the wrong address first. Looking for a newborn king, they sensibly tried Jerusalem, where they found a frightened Herod and some scholars who could name the right town from the Scriptures. Matthew mentions none of those scholars making the short trip to Bethlehem. It was the foreigners who went on.

    When the star stopped, it was over a house. Inside were a mother and a small child. After so many miles, the travelers might have wondered whether there had been a mistake, but Matthew says “they fell down and worshiped him.” Only then did they open their luggage. Gold and costly spices, fit for a palace or a temple, were set out in an ordinary family’s home, and the nations had begun to come to Israel’s Messiah.

    These visitors understood only a little about Jesus. They followed the light they had, asked directions when they needed to, and were overjoyed to find him somewhere so plain. You can come on the same terms. A roundabout route and a partial understanding are no bar to kneeling, and whatever you have carried this far can be opened in front of him.
  actionStep: >-
    Pick up an object that stands for something you value, such as a key, a tool or a photograph. Hold it out and offer that part of your life to Jesus.
  promptId: scripture-18

- date: 01-07
  title: Beloved at the Jordan
  passageRef: Mark 1:9-11
  passageText: "In those days, Jesus came from Nazareth of Galilee, and was baptized by John in the Jordan. Immediately coming up from the water, he saw the heavens parting, and the Spirit descending on him like a dove. A voice came out of the sky, “You are my beloved Son, in whom I am well pleased.”"
  reflection: |
    At this point in Mark’s Gospel, Jesus has not healed anyone or preached a single sermon. He has come from Nazareth, a village of no importance, to a river where crowds are confessing their sins. With none of his own to confess, he goes down into the same water and takes his place among them.

    As he comes up, the heavens part and the Spirit descends like a dove. The Father speaks, and what he says contains no instructions at all: “You are my beloved Son, in whom I am well pleased.” The wilderness comes next, then the long days of teaching, and at last the cross. Jesus walks into all of it having heard those words.

    He is the Son in a way no one else is. Yet he stood in that river to bring us into his family, and those who belong to him are welcomed with the love his Father has for him. Most of us hope to hear approval at the end of a day, if we have done enough. Try receiving God’s love at the start, with the whole list still undone, and go to your work from there.
  actionStep: >-
    The next time you wash your hands or face, pause with the water running and say, “In Christ, I am God’s beloved child.”
  promptId: scripture-24

# Known and loved
- date: 01-08
  title: Behind and Before
  passageRef: Psalm 139:1-6
  passageText: "Yahweh, you have searched me, and you know me. You know my sitting down and my rising up. You perceive my thoughts from afar. You search out my path and my lying down, and are acquainted with all my ways. For there is not a word on my tongue, but, behold, Yahweh, you know it altogether. You hem me in behind and before. You laid your hand on me. This knowledge is beyond me. It’s lofty. I can’t attain it."
  reflection: |
    Sitting down and getting up are about the least interesting things a person does, and David says God knows each time he does them. The Lord knows the road he takes and the place he sleeps. He knows the end of David’s sentence while David is still hunting for the word.

    Such knowledge could be frightening. We usually let people see us in portions, and we keep back the parts that might change their opinion. Even this psalm goes on to wonder whether there is anywhere to get away. “You hem me in” can sound like being cornered, until you consider who is doing it. The one who stands behind David, where the past is, and ahead of him, where the future is, lays a hand on him and stays. By the last verses David is asking to be searched all over again.

    This takes a great deal of effort out of prayer. You have no background to fill in and no impression to manage. Nothing you tell God today will come as bad news about you. He has known it all along, and his hand is still where it was.
  actionStep: >-
    Tell God one thought you have not said to anyone. Begin with the words “You already know this, Lord.”
  promptId: journey-27

- date: 01-09
  title: Hagar Names God
  passageRef: Genesis 16:11-13
  passageText: "Yahweh’s angel said to her, “Behold, you are with child, and will bear a son. You shall call his name Ishmael, because Yahweh has heard your affliction. He will be like a wild donkey among men. His hand will be against every man, and every man’s hand against him. He will live opposed to all of his brothers.” She called the name of Yahweh who spoke to her, “You are a God who sees,” for she said, “Have I even stayed alive after seeing him?”"
  reflection: |
    In the household Hagar ran from, nobody seems to have used her name. She was an Egyptian slave, given to Abram to bear the child Sarai could not have, and then treated so harshly that she fled into the desert pregnant. When Abram and Sarai discuss her, she is only the servant. The angel who finds her beside a spring begins by calling her Hagar.

    Parts of this meeting are hard. She is sent back for a time, a word to her in particular that gives no one a rule to remain where they are being hurt. Her son’s life will be full of conflict. But he will live, untamed and nobody’s slave, and his name will tell everyone that God “has heard your affliction.”

    Hagar responds with astonishing boldness. She gives God a name, drawn from what has just happened to her: “You are a God who sees.” The great family’s story had no room for her side of things, and the Lord went out into the wilderness to hear it. If you have been treated as useful and otherwise invisible, her name for him is yours to use.
  actionStep: >-
    Learn the name of someone whose work you benefit from but rarely acknowledge. Thank them by name, in person or in a message.
  promptId: journey-24

- date: 01-10
  title: Under the Fig Tree
  passageRef: John 1:45-49
  passageText: "Philip found Nathanael, and said to him, “We have found him, of whom Moses in the law, and the prophets, wrote: Jesus of Nazareth, the son of Joseph.” Nathanael said to him, “Can any good thing come out of Nazareth?” Philip said to him, “Come and see.” Jesus saw Nathanael coming to him, and said about him, “Behold, an Israelite indeed, in whom is no deceit!” Nathanael said to him, “How do you know me?” Jesus answered him, “Before Philip called you, when you were under the fig tree, I saw you.” Nathanael answered him, “Rabbi, you are the Son of God! You are King of Israel!”"
  reflection: |
    Nathanael’s first recorded words about Jesus are a sneer at his hometown. Philip has come to him bursting with news, and all he can say is, “Can any good thing come out of Nazareth?” Philip, wisely, does not argue. He says, “Come and see,” and Nathanael, to his credit, gets up and goes.

    Jesus greets him with a compliment. Where we might have seen a cynic, he sees a man “in whom is no deceit,” someone who says what he thinks and will not pretend to be convinced. Then he mentions a fig tree. John never tells us what Nathanael had been doing there. He may have been praying, or simply sitting in the shade. It stays between the two of them, and it is enough to turn his objection into a confession of faith.

    Nathanael thought he was coming to inspect a stranger, and found that he was already known. You can bring your reservations to Jesus as bluntly as he did. An honest question is no reason to keep your distance. Long before anyone invited you, in some private hour when you assumed you were alone, Christ had you in view.
  actionStep: >-
    Sit for two minutes in the place you usually go to think. Ask Jesus your most honest question, in the words you would really use.
  promptId: journey-08

- date: 01-11
  title: Engraved on His Palms
  passageRef: Isaiah 49:14-16
  passageText: "But Zion said, “Yahweh has forsaken me, and the Lord has forgotten me.” “Can a woman forget her nursing child, that she should not have compassion on the son of her womb? Yes, these may forget, yet I will not forget you! Behold, I have engraved you on the palms of my hands. Your walls are continually before me.”"
  reflection: |
    The prophet has just called on the heavens to sing because God is comforting his people, and a voice from the rubble refuses to join in. “The Lord has forgotten me,” says Zion. Her walls are down and her children are in exile. Good news sounds like something meant for other cities.

    God takes the objection seriously. He points to a nursing mother, whose own body reminds her when her baby needs to be fed. Could she forget? Then he concedes what some people know from painful experience: even a parent’s love can fail. His goes on past that point. He holds out his hands, and Zion is there, “engraved” on the palms, where he cannot reach for anything without seeing her. The walls she is grieving over are always in front of him.

    Feeling forgotten often comes with a long wait, when other people’s prayers seem to be answered and yours lie where you left them. Say so, as Zion did. Her complaint was kept in Scripture, and it drew from God one of the tenderest things he ever said: “I will not forget you!”
  actionStep: >-
    With a finger, slowly trace your name on your palm. Then trace the name of someone who may feel forgotten, and pray for them.
  promptId: scripture-04

- date: 01-12
  title: Children of God, Now
  passageRef: 1 John 3:1-2
  passageText: "See how great a love the Father has given to us, that we should be called children of God! For this cause the world doesn’t know us, because it didn’t know him. Beloved, now we are children of God. It is not yet revealed what we will be; but we know that when he is revealed, we will be like him; for we will see him just as he is."
  reflection: |
    John interrupts his own letter to marvel. He has been urging his readers to remain in Christ and do what is right, and the thought that they are born of God stops him short. “See how great a love,” he writes, as if tugging at their sleeves. The Father could have pardoned them and left it there. He has made them family.

    These believers had been shaken. Some of their number had walked out, and the world around them saw nothing special in those who remained. John reminds them that it failed to recognize Jesus too. Then he sorts out what is settled from what is still to come. “Now we are children of God.” What we will be is more than even John can describe, except that we will see Christ and be like him.

    It is easy to get those two in the wrong order, and to suppose that we will count as God’s children once the likeness is convincing. But a newborn belongs to the family long before anyone can tell whom she takes after. You have a great deal of growing ahead, and you get to do it at home.
  actionStep: >-
    Look in a mirror and say aloud, “Now we are children of God.” Say it once more for the next person you expect to see.
  promptId: journey-14

- date: 01-13
  title: The God Who Sings
  passageRef: Zephaniah 3:16-17
  passageText: "In that day, it will be said to Jerusalem, “Don’t be afraid, Zion. Don’t let your hands be weak.” Yahweh, your God, is among you, a mighty one who will save. He will rejoice over you with joy. He will calm you in his love. He will rejoice over you with singing."
  reflection: |
    Scripture is full of people singing to God, but at the end of Zephaniah, God does the singing. Little in the book prepares you for it. Most of its three chapters warn of judgment on a city whose officials devour the weak and whose people have decided that the Lord will never do anything. Then the prophet looks beyond that day to a humbled, forgiven Jerusalem, and the whole sound changes.

    Her hands have been hanging limp with fear. She is told to lift them, because God is right there among his people, “a mighty one who will save.” And this mighty one behaves like a parent with a child who has been crying for hours. “He will calm you in his love.” He is so glad to have her back that it comes out as music.

    Many of us can believe that God forgives us, while privately assuming he does it with a sigh. We imagine being put up with. Zephaniah, who was never soft on sin, says that God enjoys the people he rescues. When you picture his face turned toward you, let this verse correct the expression.
  actionStep: >-
    Play or hum one verse of a song you love. As you listen, imagine God’s gladness over his people, with you among them.
  promptId: gratitude-13

- date: 01-14
  title: Five Sparrows, Two Coins
  passageRef: Luke 12:6-7
  passageText: "Aren’t five sparrows sold for two assaria coins? Not one of them is forgotten by God. But the very hairs of your head are all counted. Therefore don’t be afraid. You are of more value than many sparrows."
  reflection: |
    Sparrows were among the cheapest things in the market, five for a couple of small coins. A seller would hardly miss one. Jesus picks out this bit of everyday pricing and sets another kind of accounting beside it: “Not one of them is forgotten by God.”

    He is talking to friends who have real cause for fear. Opposition is hardening, and he has just told them frankly that people may kill them. He goes on to speak of being dragged before the authorities. The sparrows in his example do get caught and sold, so he cannot be promising that nothing bad will happen. His promise is that nothing will happen to them outside their Father’s knowledge and care. God has even counted their hair, a detail they have never bothered to learn about themselves. You can almost hear a smile when Jesus adds that they are worth more than “many sparrows.”

    The world puts prices on people too, according to what they earn or how much they can still do. If yours seems to have dropped lately, remember how badly the market misjudged the birds.
  actionStep: >-
    Spend two minutes watching or listening for a bird, or any small living thing. Thank God that he has lost track of neither of you.
  promptId: growth-05

# Learning to be still
- date: 01-15
  title: Stillness in the Uproar
  passageRef: Psalm 46:10-11
  passageText: "“Be still, and know that I am God. I will be exalted among the nations. I will be exalted in the earth.” Yahweh of Armies is with us. The God of Jacob is our refuge."
  reflection: |
    Psalm 46 is one of the noisiest poems in the Bible. Mountains slide into the sea, waters roar, nations rage and kingdoms totter. Just before today’s verses, God is snapping spears and burning the equipment of war. When he says, “Be still, and know that I am God,” the words ring out over a battlefield. They tell everyone within earshot to put down their weapons.

    That makes this a verse for days when peaceful surroundings are out of the question. It asks us to stop, for a moment, behaving as though the outcome of everything rested on us. God will be “exalted in the earth,” and he announces it as a certainty, with no appeal for our help.

    The people answer with a refrain that joins two names. He is Lord of heaven’s armies, and he is “the God of Jacob,” that restless schemer who spent half his life trying to arrange his own safety. God was a refuge even for him. You may have been clenched around some problem since you woke. It will still be in capable hands if you loosen yours for a minute.
  actionStep: >-
    Make two tight fists and name what you are trying to hold together. Open them slowly as you say, “Be still, and know that I am God.”
  promptId: growth-06

- date: 01-16
  title: After the Fire
  passageRef: 1 Kings 19:11-13
  passageText: "He said, “Go out, and stand on the mountain before Yahweh.” Behold, Yahweh passed by, and a great and strong wind tore the mountains, and broke in pieces the rocks before Yahweh; but Yahweh was not in the wind. After the wind there was an earthquake; but Yahweh was not in the earthquake. After the earthquake a fire passed; but Yahweh was not in the fire. After the fire, there was a still small voice. When Elijah heard it, he wrapped his face in his mantle, went out, and stood in the entrance of the cave. Behold, a voice came to him, and said, “What are you doing here, Elijah?”"
  reflection: |
    Elijah had seen God answer with fire, and it had not fixed things. After the great contest on Mount Carmel, the queen still wanted him dead. He ran into the desert and asked to die. God’s first response was to let him sleep and send him food, twice. Only after that, and a long walk, does the prophet come to this cave on the mountain where Moses once met the Lord.

    Wind splits the rocks. The ground shakes, and fire sweeps past. These are just the signs a prophet would expect at such a place, and three times we are told that God was not in them. What finally draws Elijah to the entrance, with his cloak over his face, is “a still small voice.” It asks him a question and lets him pour out the same complaint he made before. Then it gives him work to do and a companion to share it.

    God can shake a mountain, and he knows when a person has been shaken enough. If you are worn out and waiting for something dramatic, leave room for him to come gently. A meal and some sleep may be how he starts.
  actionStep: >-
    Turn off every sound you can for two minutes. Hear God ask, “What are you doing here?” with your own name at the end, and answer him.
  promptId: journey-07

- date: 01-17
  title: Everyone Is Looking for You
  passageRef: Mark 1:35-38
  passageText: "Early in the morning, while it was still dark, he rose up and went out, and departed into a deserted place, and prayed there. Simon and those who were with him searched for him. They found him and told him, “Everyone is looking for you.” He said to them, “Let’s go elsewhere into the next towns, that I may preach there also, because I came out for this reason.”"
  reflection: |
    The night before, the whole town of Capernaum had been at the door. Jesus healed many people after sundown, and anyone would have excused him for sleeping late. Yet when the household wakes, his place is empty. He has slipped out in the dark to find somewhere deserted and pray.

    Simon leads the search party, and there is a hint of reproach in his greeting: “Everyone is looking for you.” Things are going so well. Surely the obvious plan is to go back and carry on. Jesus answers, “Let’s go elsewhere.” Other towns have yet to hear the good news, and he knows why he came. Mark leaves the prayer itself unrecorded, but we can see how free Jesus is when he gets up from it. He can love a crowd without taking his orders from it.

    Your own version of that search party may be waiting on your phone before your feet touch the floor. Many of the requests will be good ones, and there will be more than you can meet. A few minutes with the Father, at whatever hour you can find them, help you tell which are yours.
  actionStep: >-
    Leave your phone in another room for three minutes. Ask God which of today’s demands is really yours to meet, and begin with that one.
  promptId: growth-21

- date: 01-18
  title: Like a Weaned Child
  passageRef: Psalm 131:1-3
  passageText: "Yahweh, my heart isn’t arrogant, nor my eyes lofty; nor do I concern myself with great matters, or things too wonderful for me. Surely I have stilled and quieted my soul, like a weaned child with his mother, like a weaned child is my soul within me. Israel, hope in Yahweh, from this time forward and forever more."
  reflection: |
    A hungry baby in its mother’s arms is all business, rooting and fretting until the milk comes. A weaned child can climb into the same lap and want nothing except to be there. David chooses the second picture for his soul, and he likes it so much that he says it twice.

    Weaning takes time, and it usually involves tears. The child has to discover that being refused something is different from being unloved. So when David says, “I have stilled and quieted my soul,” we may guess that it was once making a good deal of noise. He has given up trying to master “things too wonderful for me,” the matters that lie beyond his reach however long he stays awake over them. This little song was sung by pilgrims on the way up to Jerusalem, and it ends by inviting them all into the same hope.

    Asking is a good part of prayer, and other psalms do plenty of it. This one shows that you may also come with nothing to get done. Leave the large questions unanswered for a few minutes. You are allowed simply to lean.
  actionStep: >-
    Sit back and let the chair take your full weight. Stay with God for two minutes without asking for anything.
  promptId: gratitude-22

- date: 01-19
  title: Martha, Martha
  passageRef: Luke 10:38-42
  passageText: "As they went on their way, he entered into a certain village, and a certain woman named Martha received him into her house. She had a sister called Mary, who also sat at Jesus’ feet, and heard his word. But Martha was distracted with much serving, and she came up to him, and said, “Lord, don’t you care that my sister left me to serve alone? Ask her therefore to help me.” Jesus answered her, “Martha, Martha, you are anxious and troubled about many things, but one thing is needed. Mary has chosen the good part, which will not be taken away from her.”"
  reflection: |
    It was Martha who opened the door. She welcomed Jesus into her home, and the work that followed was real work, which somebody had to do. Meanwhile her sister sat down at his feet, in the place of a disciple, and listened. We can imagine the dishes being set down a little harder as time went on.

    When Martha finally speaks, the hurt has spread beyond Mary. “Lord, don’t you care,” she begins. She has become so busy looking after her guest that she has started to doubt his love for her. Jesus says her name twice, with affection, and goes straight to what is happening inside: “you are anxious and troubled about many things.” He will not send Mary away from “the good part,” and nothing suggests that there is room on the floor for only one.

    Resentment can be a useful signal. When you catch yourself tallying how much you do and how little anyone sees, you may need help with the load, and it is fine to ask. You may also need to sit down near Jesus, who came to the house because he wanted your company.
  actionStep: >-
    Before your next chore, sit down and read Jesus’ reply slowly, putting your name in place of Martha’s. Then do the chore at an easier pace.
  promptId: growth-17

- date: 01-20
  title: Faster Horses
  passageRef: Isaiah 30:15-18
  passageText: "For thus said the Lord Yahweh, the Holy One of Israel, “You will be saved in returning and rest. Your strength will be in quietness and in confidence.” You refused, but you said, “No, for we will flee on horses;” therefore you will flee; and, “We will ride on the swift;” therefore those who pursue you will be swift. One thousand will flee at the threat of one. At the threat of five, you will flee until you are left like a beacon on the top of a mountain, and like a banner on a hill. Therefore Yahweh will wait, that he may be gracious to you; and therefore he will be exalted, that he may have mercy on you, for Yahweh is a God of justice. Blessed are all those who wait for him."
  reflection: |
    With the Assyrian army threatening, Judah’s leaders had a plan, and it involved horses. They sent treasure down to Egypt to buy an alliance, without asking God about it. Isaiah brought them a different offer: “You will be saved in returning and rest.” To people in a panic, that sounded like doing nothing. They said no.

    The prophet describes where their choice will lead. They want speed, and they will find that their pursuers are fast too. Soon a thousand will be running from one, until what is left of them stands like a lone flag on a hill. Anyone who has tried to outrun a fear knows how well it keeps up.

    God’s response to this refusal is one of the gentlest sentences in Isaiah: “Therefore Yahweh will wait, that he may be gracious to you.” God lets them gallop off, and remains ready for the day they come back exhausted. Your horses may be longer hours, or one more backup plan. Planning has its place, but if you have been too hurried to pray about the thing you are hurrying for, you can turn around now. He has been waiting to be kind.
  actionStep: >-
    Walk from one room to another at half your usual speed, repeating “returning and rest.” When you arrive, ask God about the matter that feels most urgent.
  promptId: growth-07

- date: 01-21
  title: An Unusual Ambition
  passageRef: 1 Thessalonians 4:9-12
  passageText: "But concerning brotherly love, you have no need that one write to you. For you yourselves are taught by God to love one another, for indeed you do it toward all the brothers who are in all Macedonia. But we exhort you, brothers, that you abound more and more; and that you make it your ambition to lead a quiet life, and to do your own business, and to work with your own hands, even as we instructed you; that you may walk properly toward those who are outside, and may have need of nothing."
  reflection: |
    Few people would put this on a list of life goals: “make it your ambition to lead a quiet life.” Paul takes the energy we usually spend on getting ahead and aims it at minding our own affairs and doing a decent day’s work.

    The church in Thessalonica was young, and had been born in an uproar. Its members were eager for Christ’s return, and it seems that some who could work had stopped, leaning on the generosity of the rest. Paul begins with praise, since their love is known all over Macedonia. Then he shows them one more form that love can take. Carrying your share, as far as you are able, spares someone else’s back. It also gives watching neighbors a reason to respect the faith. He had done so himself among them, working night and day to avoid being a burden.

    If your days seem too small to matter much to God, this passage dignifies them. A repair done properly, a meal made, a rumor you declined to pass along: an apostle thought such things worth aspiring to. You could be faithful all day today without anyone finding it remarkable.
  actionStep: >-
    Do one small job with your hands, such as washing a cup or folding a towel. Do it well, as a kindness to whoever uses it next.
  promptId: growth-26

# Called by name
- date: 01-22
  title: Leaving Haran
  passageRef: Genesis 12:1-4
  passageText: "Now Yahweh said to Abram, “Leave your country, and your relatives, and your father’s house, and go to the land that I will show you. I will make of you a great nation. I will bless you and make your name great. You will be a blessing. I will bless those who bless you, and I will curse him who treats you with contempt. All the families of the earth will be blessed through you.” So Abram went, as Yahweh had told him. Lot went with him. Abram was seventy-five years old when he departed from Haran."
  reflection: |
    God is very specific about what Abram must leave and remarkably vague about where he is going. Country, relatives, father’s house: each item cuts closer than the last. The destination is only “the land that I will show you.” Abram is seventy-five, and he and Sarai have no child, which makes the talk of a great nation hard to picture.

    What he does have is a string of promises, with God as the one who will carry them out. In the previous chapter, the builders of Babel set out to make a name for themselves and ended up scattered. Now God offers to give a name to one aging man, and the gift is meant to travel. “All the families of the earth will be blessed through you.” The response takes three words: “So Abram went.”

    Most of us would like to see the whole route before agreeing to the trip. Yet God often shows the way to people who are already walking in it. If you know the next right step and are holding out for the ten after it, Abram is good company. Somebody you have yet to meet may be blessed because you set out.
  actionStep: >-
    Stand in your doorway and name one step you already know is right. Ask God to bless someone through it, then step over the threshold.
  promptId: journey-19

- date: 01-23
  title: Sandals Off
  passageRef: Exodus 3:2-5
  passageText: "Yahweh’s angel appeared to him in a flame of fire out of the middle of a bush. He looked, and behold, the bush burned with fire, and the bush was not consumed. Moses said, “I will go now, and see this great sight, why the bush is not burned.” When Yahweh saw that he came over to see, God called to him out of the middle of the bush, and said, “Moses! Moses!” He said, “Here I am.” He said, “Don’t come close. Take off your sandals, for the place you are standing on is holy ground.”"
  reflection: |
    Moses was at work when it happened, looking after sheep that belonged to his father-in-law. Egypt was many years behind him, along with the palace he grew up in and the man he had killed. He had every reason to think that the important part of his life was over.

    A burning bush in dry country might earn only a glance. You would have to watch for a while to realize that this one was not burning up. Moses watches, grows curious, and leaves the path. The story pauses over that small decision: it is when God sees “that he came over to see” that he calls him by name. Then Moses learns that this patch of rough grazing is “holy ground,” because the Lord is there. In a moment he will hear that God has been paying attention too, and has seen the misery of his people.

    We cannot arrange for God to appear. We can be the sort of people who are willing to be interrupted, and who give a second look to what is in front of us. The place where you do your everyday work is well within his reach.
  actionStep: >-
    Slip off your shoes where you usually work or sit. Look carefully at one thing nearby for a full minute, then say to God, “Here I am.”
  promptId: gratitude-03

- date: 01-24
  title: Knee-Deep in Fish
  passageRef: Luke 5:8-11
  passageText: "But Simon Peter, when he saw it, fell down at Jesus’ knees, saying, “Depart from me, for I am a sinful man, Lord.” For he was amazed, and all who were with him, at the catch of fish which they had caught; and so also were James and John, sons of Zebedee, who were partners with Simon. Jesus said to Simon, “Don’t be afraid. From now on you will be catching people alive.” When they had brought their boats to land, they left everything, and followed him."
  reflection: |
    On the best fishing day of his life, Simon asks Jesus to go away. He had worked all night for nothing, and let down the nets again only because the teacher told him to. Now the nets are tearing and two boats are close to sinking. Simon knows this lake, and he knows that what has happened is beyond any fisherman’s luck. He drops down among the catch and says, “Depart from me, for I am a sinful man, Lord.”

    Jesus had said nothing about sin. It was sheer generosity that undid him. Great kindness can do that, showing us all at once how little we have deserved it, and our instinct is to put some distance between ourselves and the giver.

    This is one prayer Jesus declines to grant. Without disputing Simon’s description of himself, he says, “Don’t be afraid,” and gives him a share in his own work of gathering people into life. The reason Simon offers for parting turns out to be no obstacle at all. Whatever you would name as the reason Christ should keep away from you, he knew about it when he stepped into your boat.
  actionStep: >-
    Name the thing that makes you feel unfit to follow Jesus. Then read his answer to Simon aloud, starting at “Don’t be afraid.”
  promptId: growth-28

- date: 01-25
  title: The Third Time He Called
  passageRef: 1 Samuel 3:8-10
  passageText: "Yahweh called Samuel again the third time. He arose and went to Eli and said, “Here I am; for you called me.” Eli perceived that Yahweh had called the child. Therefore Eli said to Samuel, “Go, lie down. It shall be, if he calls you, that you shall say, ‘Speak, Yahweh; for your servant hears.’” So Samuel went and lay down in his place. Yahweh came, and stood, and called as at other times, “Samuel! Samuel!” Then Samuel said, “Speak; for your servant hears.”"
  reflection: |
    Three times in one night, the boy Samuel gets out of bed and goes to the wrong person. He serves in the sanctuary at Shiloh and sleeps near the ark, but a word from God is rare in those days, and he has never heard one. The voice sounds so familiar that he takes it for old Eli’s.

    God shows no irritation. He just calls again. And the one who finally understands is Eli, a priest with failing eyes and a failing household, who has made serious mistakes. It must have cost him something to realize that the Lord was speaking to the child across the way. Still, he gives Samuel exactly what he needs, a short sentence and the advice to go and lie down. In the morning he will insist on hearing the message, though it goes against his own family.

    Listening to God is learned, and it is usually learned with help. If you are unsure whether a persistent thought comes from him, hold it up to Scripture and talk with someone who has prayed longer than you. There is no need to fear that he will give up after one try.
  actionStep: >-
    Pray Samuel’s words, “Speak; for your servant hears.” Then reread today’s passage slowly and stay silent for one minute.
  promptId: journey-02

- date: 01-26
  title: Too Young to Speak
  passageRef: Jeremiah 1:6-8
  passageText: "Then I said, “Ah, Lord Yahweh! Behold, I don’t know how to speak; for I am a child.” But Yahweh said to me, “Don’t say, ‘I am a child;’ for you must go to whomever I send you, and you must say whatever I command you. Don’t be afraid because of them, for I am with you to rescue you,” says Yahweh."
  reflection: |
    Jeremiah has just been told that God knew him before he was born and appointed him a prophet to the nations, and his reply is a groan. “Ah, Lord Yahweh!” He is too young. He has no idea how to speak. In a society that listened to its elders, these were reasonable objections, and the audience would include kings.

    A friend might have answered by assuring him that he was more gifted than he realized. God leaves the question of talent entirely alone. He says that he will choose the destinations and supply the words, and then he addresses the fear underneath the excuse: “Don’t be afraid because of them, for I am with you.” The mention of rescue is a fair warning that Jeremiah will need it. He went on to speak for some forty years, often in tears, and he was never abandoned.

    You probably have a sentence like his, one that begins with being only this or too much that. It may even be accurate. But it describes just one of the two who will be walking into the room, and God asks you to stop saying it as though it settled the matter.
  actionStep: >-
    Write the excuse you use most when something good feels beyond you. Underneath it, in larger letters, copy God’s words: “I am with you.”
  promptId: journey-16

- date: 01-27
  title: Dinner at the Tax Collector’s
  passageRef: Matthew 9:9-13
  passageText: "As Jesus passed by from there, he saw a man called Matthew sitting at the tax collection office. He said to him, “Follow me.” He got up and followed him. As he sat in the house, behold, many tax collectors and sinners came and sat down with Jesus and his disciples. When the Pharisees saw it, they said to his disciples, “Why does your teacher eat with tax collectors and sinners?” When Jesus heard it, he said to them, “Those who are healthy have no need for a physician, but those who are sick do. But you go and learn what this means: ‘I desire mercy, and not sacrifice,’ for I came not to call the righteous, but sinners to repentance.”"
  reflection: |
    People came to Matthew’s booth because they had to, and left as soon as they could. He collected taxes for rulers his neighbors resented, in a trade known for overcharging. Jesus stops there by choice. He sees a man where others see an office, says, “Follow me,” and Matthew gets up.

    The first place they go is to dinner. The room fills with the only sort of friends a tax collector could have, and Jesus settles in among them. To the Pharisees, who care deeply about holiness, sharing that table looks like approving of everyone at it. Jesus asks them to think of a doctor, who is hardly expected to avoid the sick. He does mean to make these people well; he speaks plainly of repentance. But the meal comes before any proof of improvement. Then he sends the Bible experts off to study a line from Hosea: “I desire mercy, and not sacrifice.”

    Following Jesus means being seated with whomever else he has invited. Some of them will be people you would have left off the list. It helps to remember how you came to be at the table yourself.
  actionStep: >-
    Send an invitation for a meal, a walk or a call to someone who tends to be left out.
  promptId: growth-24

- date: 01-28
  title: Look Around the Room
  passageRef: 1 Corinthians 1:26-29
  passageText: "For you see your calling, brothers, that not many are wise according to the flesh, not many mighty, and not many noble; but God chose the foolish things of the world that he might put to shame those who are wise. God chose the weak things of the world that he might put to shame the things that are strong. God chose the lowly things of the world, and the things that are despised, and the things that don’t exist, that he might bring to nothing the things that exist, that no flesh should boast before God."
  reflection: |
    Paul invites the Christians in Corinth to take a good look at one another, and what he points out is hardly flattering. “Not many mighty,” he observes, “and not many noble.” A few had money or education. Most were people whom that ambitious city would never have asked to dinner, and some were slaves.

    They had begun to forget this. The church was splitting into camps, each boasting of its favorite teacher, as though faith were one more ladder to climb. Paul has already reminded them that God saved the world through a crucified man, which looked like weakness and nonsense. Now he offers their own membership as further evidence of how God works. Three times he says, “God chose.” These people were wanted, picked on purpose by someone who had everyone to choose from.

    If no one can boast before God, then no one has to. Think how much strength goes into seeming a little more clever or more settled than we feel. Among Christ’s people you can let that effort drop. Your place never depended on being impressive, and neither does the place of the person beside you.
  actionStep: >-
    Think of an easily overlooked Christian who has done you good. Send them two sentences saying what you have seen of God in them.
  promptId: journey-26

# A word to live by
- date: 01-29
  title: Roots by the Stream
  passageRef: Psalm 1:1-3
  passageText: "Blessed is the man who doesn’t walk in the counsel of the wicked, nor stand on the path of sinners, nor sit in the seat of scoffers; but his delight is in Yahweh’s law. On his law he meditates day and night. He will be like a tree planted by the streams of water, that produces its fruit in its season, whose leaf also does not wither. Whatever he does shall prosper."
  reflection: |
    The book of Psalms begins by asking where you have been getting your advice. It sketches someone who walks along with bad counsel, then stands around in it, and finally sits down among the scoffers. Nobody plans to become cynical. We just linger near certain voices until they sound like our own.

    The blessed person lingers somewhere else. God’s instruction is a “delight” to him, something he turns over “day and night” the way you might carry a tune around. The psalm compares him to a tree beside running water. In a dry land such a tree gets the same heat as every other, but its roots have a supply that does not depend on the weather. Its prospering is a tree’s kind, staying alive and bearing what it was made to bear. Later psalms will be frank about good people who suffer.

    The fruit comes “in its season,” which means there are months with nothing to pick. Daily reading can feel like that. You take in a few verses and see no difference by evening. Keep going back to the water anyway, since most of what roots do happens out of sight.
  actionStep: >-
    Choose a phrase from this psalm and say it five times, until you have it by heart. Bring it back to mind whenever you drink water today.
  promptId: growth-16

- date: 01-30
  title: Two Houses, One Storm
  passageRef: Matthew 7:24-27
  passageText: "Everyone therefore who hears these words of mine, and does them, I will liken him to a wise man, who built his house on a rock. The rain came down, the floods came, and the winds blew, and beat on that house; and it didn’t fall, for it was founded on the rock. Everyone who hears these words of mine, and doesn’t do them will be like a foolish man, who built his house on the sand. The rain came down, the floods came, and the winds blew, and beat on that house; and it fell—and great was its fall."
  reflection: |
    On a fine day, you could not have told the two houses apart. Both had walls and a roof, and the one on the sand was probably finished sooner. Jesus describes the weather that hits them in exactly the same words: the rain, the floods, the wind. Building wisely does not earn anyone a milder storm.

    The builders have something else in common. Both of them hear Jesus. This story closes the Sermon on the Mount, and he tells it to people who have listened all the way through and are about to go home amazed. The only difference he names is that one hearer “does them,” actually does the things he has said. They are very practical things. Go and make peace with your brother. Let your yes mean yes. Pray for your enemy, and give without being seen.

    For those of us who enjoy reading about faith, it is a searching ending, because being moved by a teaching feels so much like obeying it. Happily, a foundation is laid a little at a time. You already know something Jesus said that applies to this week. Start digging there.
  actionStep: >-
    Put one teaching of Jesus into practice right now: pray for someone who has wronged you, or give a small gift that nobody will trace to you.
  promptId: scripture-08

- date: 01-31
  title: What the Rain Does
  passageRef: Isaiah 55:10-11
  passageText: "For as the rain comes down and the snow from the sky, and doesn’t return there, but waters the earth, and makes it grow and bud, and gives seed to the sower and bread to the eater; so is my word that goes out of my mouth: it will not return to me void, but it will accomplish that which I please, and it will prosper in the thing I sent it to do."
  reflection: |
    Between a shower of rain and a loaf of bread lie several months in which very little seems to be going on. The water sinks out of sight. The field looks like mud. Yet God traces an unbroken line from the cloud to the bud to the table, with enough seed left over for next year, and says, “so is my word.”

    The first people to hear this were exiles who had been promised pardon and a joyful journey home. All they had to go on was that God had said it, and words can seem thin beside an empire. He tells them that what he says goes out with a job to do, and “will not return to me void.” The job is of his choosing: it will accomplish “that which I please,” which may differ from what we had scheduled.

    A month into the year, you may be wondering what your reading and praying have amounted to. Most of it you could not now recall. Soil keeps no record of individual raindrops either, and it is changed by them all the same. Leave the harvest date with God, and stay out in the rain.
  actionStep: >-
    Water a plant, or pour a little water on the ground. As it soaks in, ask God to keep working through the Scripture you have read this month.
  promptId: journey-21
