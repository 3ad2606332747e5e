# Rest for the weary
- date: 07-01
  title: The Gentle Yoke
  passageRef: Matthew 11:28-30
  passageText: "Come to me, all you who labor and are heavily burdened, and I will give you rest. Take my yoke upon you, and learn from me, for I am gentle and humble in heart; and you will find rest for your souls. For my yoke is easy, and my burden is light."
  reflection: |
    The only qualification Jesus names in this invitation is being tired. He calls to “all you who labor and are heavily burdened,” and he doesn’t ask how the load got so heavy or whether some of it is your own fault.

    His hearers knew what a yoke was: a wooden beam laid across the necks of working animals. Their teachers also used it as a picture of a way of life, the thing you took on when you became someone’s student. So the rest Jesus offers still has work and learning in it. What changes is the one you answer to. “I am gentle and humble in heart,” he says, and a gentle teacher can make even a hard lesson bearable.

    Many of us answer to much harsher voices. They say that everything is urgent, that everyone must be pleased, that a better person would have finished by now. After a while we can mistake them for the voice of God. Hold them up against the way Jesus describes himself. If a demand comes with contempt in it, you have good reason to doubt that it came from him.
  actionStep: >-
    Pick up a heavy bag or a stack of books. Tell Jesus what is weighing on you, then set the load down and feel your arms go light.
  promptId: growth-07

- date: 07-02
  title: The Day God Blessed
  passageRef: Genesis 2:1-3
  passageText: "The heavens, the earth, and all their vast array were finished. On the seventh day God finished his work which he had done; and he rested on the seventh day from all his work which he had done. God blessed the seventh day, and made it holy, because he rested in it from all his work of creation which he had done."
  reflection: |
    A day off is the first thing the Bible ever calls holy. Before there is any temple or altar, God takes a stretch of time in which nothing gets made and sets it apart: “God blessed the seventh day, and made it holy.”

    Nothing in the story suggests that he was worn out. He has just looked over everything, the seas and the fruit trees and the swarming creatures, and found it very good. He stops the way a cook finally sits down at the table, because the meal was made to be enjoyed. And since human beings arrive on the sixth day, their first full day in the world is this one. They share in the rest before they have accomplished a thing.

    Our own work is seldom finished as his was. The laundry comes around again, and every answered message brings another. If you wait to stop until everything is done, you may never stop. You will have to leave some things lying where they are, and trust that the world is being looked after by the one who made it. It was here before your list, and it is still good to look at.
  actionStep: >-
    Choose one hour in the coming week and mark it on your calendar as rest. Decide on one thing you will enjoy in it.
  promptId: gratitude-22

- date: 07-03
  title: Bread Under the Juniper
  passageRef: 1 Kings 19:5-8
  passageText: "He lay down and slept under a juniper tree; and behold, an angel touched him, and said to him, “Arise and eat!” He looked, and behold, there was at his head a cake baked on the coals, and a jar of water. He ate and drank, and lay down again. Yahweh’s angel came again the second time, and touched him, and said, “Arise and eat, because the journey is too great for you.” He arose, and ate and drank, and went in the strength of that food forty days and forty nights to Horeb, God’s Mountain."
  reflection: |
    Elijah has come to the end of himself, and God sends him something to eat. Only days ago the prophet saw fire fall on Mount Carmel. Then the queen threatened his life, and he ran into the wilderness, sat down under a tree, and told God he had had enough.

    No rebuke comes. There is a touch on his sleeping body, bread still warm from the coals, and a jar of water. He eats and goes straight back to sleep, and that is allowed. When the angel returns, the message is as kind as anything in Scripture: “Arise and eat, because the journey is too great for you.” Heaven agrees with Elijah that it has all been too much. There will be a long conversation at Horeb about his fears and his future, but it can wait until he has been fed twice.

    We sometimes treat exhaustion as a spiritual failure and try to pray our way past it. God remembers that we have bodies. If you are running low, his care today may arrive as a plate of food, an early night, or a person who sees how you are and stays. Let yourself be looked after.
  actionStep: >-
    Pour a glass of water and get something simple to eat. Sit down for it, with no screen, and receive it as God’s care.
  promptId: gratitude-04

- date: 07-04
  title: No Time Even to Eat
  passageRef: Mark 6:30-32
  passageText: "The apostles gathered themselves together to Jesus, and they told him all things, whatever they had done, and whatever they had taught. He said to them, “You come apart into a deserted place, and rest awhile.” For there were many coming and going, and they had no leisure so much as to eat. They went away in the boat to a deserted place by themselves."
  reflection: |
    The apostles come back from their first mission bursting with things to tell. They have preached and healed in village after village, and Jesus hears the whole report. Then, with the work going as well as it ever has, he says, “You come apart into a deserted place, and rest awhile.”

    Mark gives the reason in a detail that anyone who cares for other people will recognize: “they had no leisure so much as to eat.” The people coming and going had real needs, and those needs had not been met when the boat pushed off. Jesus took his friends away regardless. They mattered to him as much as the crowd did.

    As it turned out, the crowd ran around the shore and got there first, and Jesus had compassion on them. The only rest the disciples had that day may have been the crossing itself. That is true to life as well. Breaks get cut short, and the long retreat you need may be months away. Take the boat ride, though. A few minutes between one demand and the next can be spent in his company, telling him how it went.
  actionStep: >-
    Between two tasks today, step outside or into another room for three minutes. Tell Jesus what you have done so far, as the apostles did.
  promptId: growth-25

- date: 07-05
  title: Lying Down in Peace
  passageRef: Psalm 4:6-8
  passageText: "Many say, “Who will show us any good?” Yahweh, let the light of your face shine on us. You have put gladness in my heart, more than when their grain and their new wine are increased. In peace I will both lay myself down and sleep, for you, Yahweh alone, make me live in safety."
  reflection: |
    “Who will show us any good?” It is the kind of question that gets louder after dark, and the psalmist hears it on every side. People around him are discouraged. Earlier in the psalm we learn that his own name is being dragged through the mud, and by the last line none of that has been put right.

    He answers by borrowing from the old blessing that the priests spoke over Israel: “let the light of your face shine on us.” Other people are glad when the barns and the wine vats are full. He has found a gladness that can get by in a lean year, because it comes from being looked on with love. On the strength of that, he goes to bed.

    Sleep asks a good deal of trust from us. For hours we can guard nothing and fix nothing. If it comes hard to you, that is no verdict on your faith; plenty of other psalms were prayed by people lying awake. The safety in this verse rests on God, and it holds whether you drop off at once or watch the clock. You can lie there kept, even before you feel sleepy.
  actionStep: >-
    Copy the last sentence of this passage onto a slip of paper and leave it on your pillow to pray tonight.
  promptId: scripture-12

- date: 07-06
  title: Even the Donkey Rests
  passageRef: Deuteronomy 5:12-15
  passageText: "Observe the Sabbath day, to keep it holy, as Yahweh your God commanded you. You shall labor six days, and do all your work; but the seventh day is a Sabbath to Yahweh your God, in which you shall not do any work—neither you, nor your son, nor your daughter, nor your male servant, nor your female servant, nor your ox, nor your donkey, nor any of your livestock, nor your stranger who is within your gates; that your male servant and your female servant may rest as well as you. You shall remember that you were a servant in the land of Egypt, and Yahweh your God brought you out of there by a mighty hand and by an outstretched arm. Therefore Yahweh your God commanded you to keep the Sabbath day."
  reflection: |
    Slaves don’t get days off, and the people listening to Moses came from families who remembered that. In Egypt there had been a quota of bricks and no end to it. Now, at the edge of their own land, they are told to stop every seventh day and recall who got them out. The Sabbath is a weekly proof that Pharaoh no longer owns them.

    The command could have ended there, but it goes through the whole household, out to the stable, and down to the stranger at the gate. Moses knows how easily one person’s leisure becomes another person’s extra shift. So he spells out the purpose: “that your male servant and your female servant may rest as well as you.” People who have been freed must take care that they don’t turn into taskmasters.

    Christians keep a day of rest in different ways, but all of us can ask the question this passage raises. Who is still on their feet when you sit down? It may be someone in your home, or a colleague who feels bound to answer your late messages. You might have it in your power to give that person an evening.
  actionStep: >-
    Take over one small chore that usually falls to someone else, or tell someone that what you asked of them can wait.
  promptId: gratitude-12

- date: 07-07
  title: Strength Enough to Walk
  passageRef: Isaiah 40:28-31
  passageText: "Haven’t you known? Haven’t you heard? The everlasting God, Yahweh, the Creator of the ends of the earth, doesn’t faint. He isn’t weary. His understanding is unsearchable. He gives power to the weak. He increases the strength of him who has no might. Even the youths faint and get weary, and the young men utterly fall; but those who wait for Yahweh will renew their strength. They will mount up with wings like eagles. They will run, and not be weary. They will walk, and not faint."
  reflection: |
    Isaiah is speaking to people who think God has lost track of them. In the verse just before these, the exiles complain that their way is hidden from him and their case has been passed over. Their trouble has gone on so long that they suspect he is as tired of it as they are.

    “He isn’t weary,” the prophet replies. The Creator of the ends of the earth has strength to spare, and he hands it to those who have none. Even the young and fit give out eventually, so there is no disgrace in reaching your limit. The promise is for “those who wait for Yahweh,” people who keep turning toward him when they have nothing else left to try.

    The ending seems to run backward. First comes flying, then running, and last of all walking. But anyone who has been through a long trial knows why walking might be saved for the climax. Most of life is done at that pace: getting up again, making the appointment, being civil, saying your prayers. If you have not soared lately and yet you are somehow still going, you may already be living on this promise.
  actionStep: >-
    Walk or move slowly for two minutes, repeating as you go, “You are not weary, Lord. Give me strength for this step.”
  promptId: growth-02

# Meeting Jesus
- date: 07-08
  title: Filled to the Brim
  passageRef: John 2:6-10
  passageText: "Now there were six water pots of stone set there after the Jews’ way of purifying, containing two or three metretes apiece. Jesus said to them, “Fill the water pots with water.” So they filled them up to the brim. He said to them, “Now draw some out, and take it to the ruler of the feast.” So they took it. When the ruler of the feast tasted the water now become wine, and didn’t know where it came from (but the servants who had drawn the water knew), the ruler of the feast called the bridegroom and said to him, “Everyone serves the good wine first, and when the guests have drunk freely, then that which is worse. You have kept the good wine until now!”"
  reflection: |
    Jesus’ first sign saves a village wedding from embarrassment. Nobody at Cana is dying. The wine has run out, a family is about to be shamed in front of all the neighbors, and his mother has brought the matter to him. He responds with six huge stone jars of the best wine the head of the feast has tasted all day. John says that this is how he revealed his glory, and it tells us what sort of glory it is: generous, and glad to see people celebrate.

    Most of the guests never learn what happened. The bridegroom gets the compliment. But John slips in an aside: “the servants who had drawn the water knew.” They had been given a dull, heavy job that seemed to have nothing to do with the problem, trip after trip with water when what was needed was wine. They did it thoroughly, too, “up to the brim.”

    A lot of obedience feels like hauling water. You do the next plain thing Jesus asks and can’t see how it helps. Turning it into anything more is his part. Still, the people who do the carrying often have the best view of what he does.
  actionStep: >-
    The next time you fill a kettle, glass, or sink, offer Jesus your dullest task of the day and ask him to make something good of it.
  promptId: growth-26

- date: 07-09
  title: The Well Is Deep
  passageRef: John 4:10-14
  passageText: "Jesus answered her, “If you knew the gift of God, and who it is who says to you, ‘Give me a drink,’ you would have asked him, and he would have given you living water.” The woman said to him, “Sir, you have nothing to draw with, and the well is deep. So where do you get that living water? Are you greater than our father, Jacob, who gave us the well and drank from it himself, as did his children and his livestock?” Jesus answered her, “Everyone who drinks of this water will thirst again, but whoever drinks of the water that I will give him will never thirst again; but the water that I will give him will become in him a well of water springing up to eternal life.”"
  reflection: |
    The conversation begins with Jesus asking a favor. He is tired from the road, it is the middle of the day, and a Samaritan woman has a water jar. Jews and Samaritans kept their distance from each other, so she is startled that he speaks to her at all. Then this thirsty stranger offers her a drink.

    She points out the obvious: “Sir, you have nothing to draw with, and the well is deep.” She is practical and quick, and she has no intention of being impressed too easily. Jesus doesn’t seem to mind. He takes each objection seriously and leads her a little further, until he is describing a spring that rises inside a person and goes with her wherever she goes. Before they finish, she will discover that he knows her whole complicated history, and that he knew it when he made the offer.

    You may have your own reasons for thinking that what you need lies too far down for him to reach. Say them. She argued her way into one of the longest conversations Jesus has with anyone in the Gospels, and she went back to town without her jar.
  actionStep: >-
    Finish this sentence aloud to Jesus: “What I am really thirsty for is...” Then ask him for his living water.
  promptId: journey-27

- date: 07-10
  title: He Called Her Daughter
  passageRef: Mark 5:30-34
  passageText: "Immediately Jesus, perceiving in himself that the power had gone out from him, turned around in the crowd, and asked, “Who touched my clothes?” His disciples said to him, “You see the multitude pressing against you, and you say, ‘Who touched me?’” He looked around to see her who had done this thing. But the woman, fearing and trembling, knowing what had been done to her, came and fell down before him, and told him all the truth. He said to her, “Daughter, your faith has made you well. Go in peace, and be cured of your disease.”"
  reflection: |
    She had planned to be healed and gone before anyone saw her. After twelve years of bleeding, with her money spent and her condition worse, she came up behind Jesus in the crush and touched his cloak. It worked. All she had to do now was slip away.

    But Jesus stops. He is on his way to a dying child, with an important man beside him, and the disciples think his question is absurd. Still he keeps looking around until she comes forward, shaking, and tells him “all the truth.” Twelve years take some telling, and he lets her tell it. Then, in front of everyone, he gives her a name she could never have taken from the hem of his clothes: “Daughter.” The man next to him has been pleading for his little girl. This woman has had no one to plead for her, and Jesus claims her as family.

    It is possible to pray the way she first approached, hoping to get a little help without being any trouble. Jesus wants to see your face. Whatever else is urgent in the world today, he has time for the long version of your story.
  actionStep: >-
    Take four minutes to tell Jesus the whole of something you usually shorten to “I’m fine.”
  promptId: scripture-24

- date: 07-11
  title: Bartimaeus Says It Aloud
  passageRef: Mark 10:49-52
  passageText: "Jesus stood still, and said, “Call him.” They called the blind man, saying to him, “Cheer up! Get up. He is calling you!” He, casting away his cloak, sprang up, and came to Jesus. Jesus asked him, “What do you want me to do for you?” The blind man said to him, “Rabboni, that I may see again.” Jesus said to him, “Go your way. Your faith has made you well.” Immediately he received his sight, and followed Jesus on the way."
  reflection: |
    Why ask a blind man what he wants? Bartimaeus has been shouting for mercy from the roadside at Jericho, and shouting louder each time the crowd tells him to hush. His need could hardly be plainer. Yet when he has thrown off his cloak and made his way over, Jesus says, “What do you want me to do for you?”

    A beggar would be used to people deciding what he should get. Jesus treats him as a man with a mind and a voice of his own. A few verses earlier he put nearly the same question to James and John, who asked for the best seats in glory. He didn’t grant that request, but he heard it out and taught them through it. Bartimaeus could have asked for coins, the safe and usual thing. He risks the real answer: “Rabboni, that I may see again.”

    We often keep our prayers vague because a vague prayer can’t be disappointed. Naming what you want leaves you exposed, and there is no guarantee that the answer will take the shape you hope for. It does bring you face to face with Jesus, who has stood still to hear it.
  actionStep: >-
    Answer Jesus’ question in one specific sentence. Say it out loud, without softening it or apologizing for it.
  promptId: scripture-11

- date: 07-12
  title: Under the Sycamore
  passageRef: Luke 19:2-6
  passageText: "There was a man named Zacchaeus. He was a chief tax collector, and he was rich. He was trying to see who Jesus was, and couldn’t because of the crowd, because he was short. He ran on ahead, and climbed up into a sycamore tree to see him, for he was going to pass that way. When Jesus came to the place, he looked up and saw him, and said to him, “Zacchaeus, hurry and come down, for today I must stay at your house.” He hurried, came down, and received him joyfully."
  reflection: |
    A rich official is sitting in a tree, waiting for Jesus to pass underneath. Zacchaeus runs the tax collection in Jericho, which means that he has done well out of his neighbors on behalf of Rome. It is easy to imagine why nobody shifts to let a short man through to the front.

    All he wants is a look. He gets a guest. Jesus stops beneath the branches, calls him by name, and says, “today I must stay at your house.” The crowd will grumble about this, and they have a point, since Zacchaeus has so far shown no sign of being sorry. His famous promise to give half his goods to the poor and repay anyone he has cheated comes afterward. Jesus invites himself in while the books are still crooked, and the change grows out of the joy of having him there.

    Most of us would like some warning before a visit. We mean to pray properly once we have dealt with that habit or feel less of a fraud. Jesus says today, with the house as it is. Whatever needs to be put right can be put right with him at the table.
  actionStep: >-
    Stand in the least tidy part of your home and pray, “Jesus, you are welcome here, and in the rest of my life as it is.”
  promptId: scripture-15

- date: 07-13
  title: After Eighteen Years
  passageRef: Luke 13:10-13
  passageText: "He was teaching in one of the synagogues on the Sabbath day. Behold, there was a woman who had a spirit of infirmity eighteen years. She was bent over, and could in no way straighten herself up. When Jesus saw her, he called her, and said to her, “Woman, you are freed from your infirmity.” He laid his hands on her, and immediately she stood up straight and glorified God."
  reflection: |
    For eighteen years she has known people mostly by their feet. Bent double and unable to straighten, she has made her way to the synagogue on this Sabbath, as she has presumably done on hundreds of others. Luke doesn’t say that she came to be healed. She asks for nothing, and no friend speaks up for her.

    In any gathering she would have been easy to miss. Everything turns on four words: “When Jesus saw her.” He breaks off his teaching, calls her over, and lays his hands on her. When the leader of the synagogue objects that this could have waited until a working day, Jesus calls her a daughter of Abraham and insists that she has waited long enough.

    Some troubles last so long that we stop mentioning them, even to God. Other people assume that we have adjusted, and in a way we have. This story gives no timetable for relief, and many faithful people carry their burden all their lives. It does show that what has become ordinary to everyone else has never become ordinary to Jesus. He can pick you out in a crowded room, and he knows how many years it has been.
  actionStep: >-
    Think of someone who has lived with pain or illness for years. Send a message to say you haven’t forgotten and to ask how this week has been.
  promptId: journey-23

- date: 07-14
  title: Help My Unbelief
  passageRef: Mark 9:21-24
  passageText: "He asked his father, “How long has it been since this has come to him?” He said, “From childhood. Often it has cast him both into the fire and into the water to destroy him. But if you can do anything, have compassion on us, and help us.” Jesus said to him, “If you can believe, all things are possible to him who believes.” Immediately the father of the child cried out with tears, “I believe. Help my unbelief!”"
  reflection: |
    This father has been let down too often to sound confident. For years he has been pulling his son out of fire and water. Today he brought the boy to Jesus’ disciples, and they failed in front of a crowd. So his request comes with a flinch in it: “if you can do anything, have compassion on us, and help us.”

    When Jesus speaks of believing, the man might have been tempted to bluff. His child’s life is at stake, and it would be easy to say whatever seems to be required. What bursts out of him is the truth, both halves of it: “I believe. Help my unbelief!” Jesus doesn’t send him away to work on the second half. He goes on to heal the boy, takes him by the hand, and lifts him to his feet.

    That should comfort anyone who fears that a prayer went unanswered because they failed to believe hard enough. The faith in this story is mixed, tearful, and barely holding together, and Jesus receives it. You can bring him your trust and your doubt in the same breath. The doubt is one more thing that you are allowed to ask him to help with.
  actionStep: >-
    Hold out both hands. With one, name something you do believe; with the other, something you struggle to. Then pray the father’s five words.
  promptId: journey-08

# Courage for today
- date: 07-15
  title: Joshua Needs to Hear It Again
  passageRef: Joshua 1:7-9
  passageText: "Only be strong and very courageous. Be careful to observe to do according to all the law which Moses my servant commanded you. Don’t turn from it to the right hand or to the left, that you may have good success wherever you go. This book of the law shall not depart from your mouth, but you shall meditate on it day and night, that you may observe to do according to all that is written in it; for then you shall make your way prosperous, and then you shall have good success. Haven’t I commanded you? Be strong and courageous. Don’t be afraid. Don’t be dismayed, for Yahweh your God is with you wherever you go."
  reflection: |
    Moses is dead, the Jordan is in flood, and everyone is looking at Joshua. He has spent decades as the assistant. Now he must lead a whole people into a land he scouted as a much younger man. Three times in one short speech God tells him to be strong and courageous, which gives us a fair idea of how he was feeling.

    For a commander’s briefing, it is surprisingly short on strategy. Joshua is told to keep God’s instruction in his mouth, going over it “day and night,” so that he will do what it says when the pressure comes. The success he is promised is success in the task God has set him. And beneath the command lies the reason it can be obeyed at all: “Yahweh your God is with you wherever you go.”

    If you have ever worried, you already know how to go over something day and night. The mind returns to the same few words while you dress and eat and travel. You may not be able to switch that off, but you can give it another sentence to work on. God was willing to repeat himself for Joshua, and you can repeat him too.
  actionStep: >-
    Learn the last sentence of this passage by heart. Say it five times now, and once more the next time you go out a door.
  promptId: growth-16

- date: 07-16
  title: One Thing Amid an Army
  passageRef: Psalm 27:1-4
  passageText: "Yahweh is my light and my salvation. Whom shall I fear? Yahweh is the strength of my life. Of whom shall I be afraid? When evildoers came at me to eat up my flesh, even my adversaries and my foes, they stumbled and fell. Though an army should encamp against me, my heart shall not fear. Though war should rise against me, even then I will be confident. One thing I have asked of Yahweh, that I will seek after: that I may dwell in Yahweh’s house all the days of my life, to see Yahweh’s beauty, and to inquire in his temple."
  reflection: |
    With an army camped around him, what would a person ask for? More soldiers, you would think, or thicker walls. David pictures exactly that situation and then makes his single request: to live in God’s house, “to see Yahweh’s beauty, and to inquire in his temple.”

    It sounds like a change of subject, but it explains his courage. Fear takes hold of our eyes. It insists that we keep watching the threat, counting the tents, checking again in case something has moved. David knows very well who is out there; he describes enemies who would like to eat him alive. He has also found someone more worth looking at, and in that light they shrink to their actual size. Even so, the confidence comes and goes. A few verses later he is begging God not to hide his face, and the same psalm has room for both moods.

    When something frightens you, it may be little use ordering yourself to stop thinking about it. Try giving your attention somewhere else to go for a while. Recall what first drew you to God, or one scene in which Jesus seems to you most beautiful, and stay there longer than you usually would.
  actionStep: >-
    Find one beautiful thing within sight and look at it for a full minute. Then tell God one thing you find beautiful about him.
  promptId: journey-12

- date: 07-17
  title: Esther Makes Up Her Mind
  passageRef: Esther 4:13-16
  passageText: "Then Mordecai asked them to return this answer to Esther: “Don’t think to yourself that you will escape in the king’s house any more than all the Jews. For if you remain silent now, then relief and deliverance will come to the Jews from another place, but you and your father’s house will perish. Who knows if you haven’t come to the kingdom for such a time as this?” Then Esther asked them to answer Mordecai, “Go, gather together all the Jews who are present in Susa, and fast for me, and neither eat nor drink three days, night or day. I and my maidens will also fast the same way. Then I will go in to the king, which is against the law; and if I perish, I perish.”"
  reflection: |
    Esther’s first answer was that it couldn’t be done. A decree had gone out to destroy her people, and Mordecai wanted her to plead with the king. She sent back a reasonable objection: anyone who approached the throne uninvited could be put to death, and she had not been sent for in thirty days.

    Mordecai’s reply is blunt, yet its most famous line is only a question. “Who knows if you haven’t come to the kingdom for such a time as this?” He can’t be sure. No angel appears, and in the Hebrew text of this book God is never even named. Esther has to decide as we generally do, by looking at where she happens to be and who needs her. She decides to go. But first she asks every Jew in the city to fast with her for three days. She will enter the throne room by herself with a whole community behind her.

    You may be placed where you can say something that another person can’t, in a meeting or a family or a friendship. Certainty may never arrive. It is fine to be reluctant at first, and it is wise to gather your people before you open the door.
  actionStep: >-
    Tell one trusted person about something difficult you need to do, and ask them to pray for you on the day you do it.
  promptId: growth-05

- date: 07-18
  title: Caught Before the Question
  passageRef: Matthew 14:27-31
  passageText: "But immediately Jesus spoke to them, saying, “Cheer up! It is I! Don’t be afraid.” Peter answered him and said, “Lord, if it is you, command me to come to you on the waters.” He said, “Come!” Peter stepped down from the boat, and walked on the waters to come to Jesus. But when he saw that the wind was strong, he was afraid, and beginning to sink, he cried out, saying, “Lord, save me!” Immediately Jesus stretched out his hand, took hold of him, and said to him, “You of little faith, why did you doubt?”"
  reflection: |
    Peter’s best prayer is three words long, and he prays it while going under. The disciples have been fighting the wind for most of the night when Jesus comes to them across the lake. Peter, being Peter, asks to be called out onto the water. For a few steps he really does walk. Then he sees how strong the wind is, and there is only time for “Lord, save me!”

    The order of what happens next matters. “Immediately Jesus stretched out his hand, took hold of him,” and only then does he ask about the doubt. He doesn’t leave Peter to struggle for a while so that the lesson will sink in. Whatever tone you hear in “You of little faith,” it is spoken at arm’s length, by someone who has a firm grip on him. The two of them go back to the boat together.

    Courage often gives out halfway. You take the job, begin the hard conversation, or agree to help, and then you see what you have gotten into. When that happens, you needn’t recover your nerve before you call out. There will be time to think about what went wrong once you are being held.
  actionStep: >-
    Clasp one wrist with your other hand and pray, “Lord, save me,” naming the place where you feel out of your depth.
  promptId: growth-20

- date: 07-19
  title: The Least in the House
  passageRef: Judges 6:14-16
  passageText: "Yahweh looked at him, and said, “Go in this your might, and save Israel from the hand of Midian. Haven’t I sent you?” He said to him, “O Lord, how shall I save Israel? Behold, my family is the poorest in Manasseh, and I am the least in my father’s house.” Yahweh said to him, “Surely I will be with you, and you shall strike the Midianites as one man.”"
  reflection: |
    Gideon is threshing wheat in a winepress when God recruits him. It is a poor place for the job, which needs open air and a breeze, but Midianite raiders have been stripping the land for seven years and he is trying to keep a little food out of sight. He has just asked, with some bitterness, what became of all the miracles his elders talked about.

    The answer is that he is being sent. “Go in this your might,” God says, and Gideon can’t think what might he means. He lists his credentials: the poorest family in the tribe, and himself “the least in my father’s house.” God doesn’t dispute any of it. He adds one fact that Gideon has left out: “Surely I will be with you.”

    Gideon stays nervous for a long time. He asks for sign after sign, and he carries out his first assignment at night because he is afraid to do it by day. It gets done all the same. Your own low estimate of your resources could be perfectly accurate and still be incomplete. Start with the strength you have, and count in who is coming along.
  actionStep: >-
    Take the first small step of a task you feel unequal to, such as opening the letter or finding the number. As you do, repeat, “Surely I will be with you.”
  promptId: journey-26

- date: 07-20
  title: But If Not
  passageRef: Daniel 3:16-18
  passageText: "Shadrach, Meshach, and Abednego answered the king, “Nebuchadnezzar, we have no need to answer you in this matter. If it happens, our God whom we serve is able to deliver us from the burning fiery furnace; and he will deliver us out of your hand, O king. But if not, let it be known to you, O king, that we will not serve your gods or worship the golden image which you have set up.”"
  reflection: |
    Three men stand in front of a furious king with the furnace already lit. Nebuchadnezzar has offered them one more chance to bow to his golden statue, and he has asked what god could possibly rescue them from his hands. They are exiles with good government jobs, and one bend of the knee would let them keep everything.

    Their answer has two parts. God “is able to deliver us,” they say, and they expect that he will. Then they add, “But if not.” Even if no rescue comes, they will not bow. We read those words knowing about the fourth figure who will walk with them in the flames, and how they will come out without even the smell of smoke. They said them knowing nothing of the kind.

    It is tempting to think that real faith never admits the possibility of a no. These three look straight at it, and their loyalty is the stronger for having no conditions attached. You can ask God wholeheartedly for the outcome you long for. You can also tell him, with a shaking voice if need be, that you want to be his whichever way it goes.
  actionStep: >-
    Ask God plainly for one thing you hope for. Then add, as honestly as you can, “And if not, keep me close to you.”
  promptId: scripture-13

- date: 07-21
  title: Many People in This City
  passageRef: Acts 18:9-11
  passageText: "The Lord said to Paul in the night by a vision, “Don’t be afraid, but speak and don’t be silent; for I am with you, and no one will attack you to harm you, for I have many people in this city.” He lived there a year and six months, teaching the word of God among them."
  reflection: |
    Even Paul had nights when he needed to be told not to be afraid. He came to Corinth after being beaten in Philippi, hurried out of Thessalonica, and laughed at in Athens. Later he would remind the Corinthians that he arrived among them in weakness and with much trembling. Now people are believing and opposition is rising, and he knows from experience what usually comes next.

    The Lord meets him in the dark with a promise of safety for that particular place, and with a piece of news: “I have many people in this city.” Paul looked at Corinth and saw a rough port full of strangers. The Lord saw brothers and sisters, many of whom had yet to hear his name. The result is recorded without any drama. Paul “lived there a year and six months,” teaching. His courage took the form of unpacking.

    Fear tends to tell us that we are the only one: the only believer in the office, the only person on the street who cares. But you haven’t met everyone yet. God was at work where you live long before you arrived, and some of the people who will matter most to you may still be strangers.
  actionStep: >-
    Look out a window or at a map of your neighborhood. Pray for the people there whom God knows and you have yet to meet.
  promptId: gratitude-21

# God on the journey
- date: 07-22
  title: The Keeper Stays Awake
  passageRef: Psalm 121:3-8
  passageText: "He will not allow your foot to be moved. He who keeps you will not slumber. Behold, he who keeps Israel will neither slumber nor sleep. Yahweh is your keeper. Yahweh is your shade on your right hand. The sun will not harm you by day, nor the moon by night. Yahweh will keep you from all evil. He will keep your soul. Yahweh will keep your going out and your coming in, from this time forward, and forever more."
  reflection: |
    Travelers on the road up to Jerusalem had plenty to think about: loose stones, heatstroke, and who would stand guard when they camped. This psalm belongs to a collection of songs for that journey, and it takes up the worries one at a time. To each it gives the same answer. Six times in six verses we hear that God keeps, or is a keeper.

    The words are all addressed to someone else. The psalm opens with one person wondering where help will come from, and here a second voice seems to reply, like a friend calling from the doorway as you set off. “He who keeps you will not slumber.” Sometimes we need to hear from another mouth what we can’t manage to tell ourselves.

    The people who sang this knew that pilgrims got hurt and that every life ends. Their confidence went deeper than a trouble-free trip: “He will keep your soul.” Nothing on the road could take them out of his care. That covers “your going out and your coming in,” the great departures and the run to the store. It also covers the people you love, in all the hours when you can’t be there to watch them.
  actionStep: >-
    Send the last sentence of this psalm to someone who is traveling, moving, or starting something new.
  promptId: scripture-29

- date: 07-23
  title: A Stone for a Pillow
  passageRef: Genesis 28:15-17
  passageText: "“Behold, I am with you, and will keep you, wherever you go, and will bring you again into this land. For I will not leave you, until I have done that which I have spoken of to you.” Jacob awakened out of his sleep, and he said, “Surely Yahweh is in this place, and I didn’t know it.” He was afraid, and said, “How awesome this place is! This is none other than God’s house, and this is the gate of heaven.”"
  reflection: |
    Jacob stopped there only because the sun went down. He was running from a brother who wanted to kill him, and he had earned the hatred by lying to their blind father. With home behind him and nothing certain ahead, he put a stone under his head and slept on the ground. Genesis doesn’t mention so much as a bedtime prayer.

    That is where God shows him a stairway between earth and heaven and makes him a promise with no conditions in it: “I am with you, and will keep you, wherever you go.” Jacob will have twenty hard years in which to learn about deceit from the receiving end. Tonight he is simply told that he will not be left. He wakes and stares at the same bare ground. “Surely Yahweh is in this place, and I didn’t know it.”

    God’s presence did not begin when Jacob became aware of it. You may be in a place that you regard as a mere gap between the real parts of your life, a temporary job or a borrowed room or a mess of your own making. You could be mistaken about who else is there.
  actionStep: >-
    In the most ordinary place you find yourself today, pause and say, “Surely you are in this place, Lord.”
  promptId: journey-03

- date: 07-24
  title: Cloud by Day, Fire by Night
  passageRef: Exodus 13:20-22
  passageText: "They took their journey from Succoth, and encamped in Etham, in the edge of the wilderness. Yahweh went before them by day in a pillar of cloud, to lead them on their way, and by night in a pillar of fire, to give them light, that they might go by day and by night: the pillar of cloud by day, and the pillar of fire by night, didn’t depart from before the people."
  reflection: |
    Etham is the last stop before the wilderness, and the people camped there have no map. They have been out of Egypt for only a few days. God has already steered them away from the short coastal road, knowing that they aren’t ready for the fighting they would meet on it. To anyone with a sense of direction, it must have looked as if they were going the wrong way.

    In place of a route they are given a guide. “Yahweh went before them,” in a form suited to the hour: cloud against the glare of day, and fire when it grew dark. A frightened child who woke in the night could look out of the tent and see that he was still there. The pillar “didn’t depart from before the people,” and it would stay through all their coming complaints.

    We might envy guidance as visible as that. Yet even the pillar told them nothing about next month. It showed which way to walk now, and when to stop. Much of God’s leading is still like that, through Scripture and conscience and wise friends. You may be unable to see how the year works out and still know quite well what to do this afternoon.
  actionStep: >-
    Switch on a lamp or light a candle. Name a situation whose end you can’t see, and ask God for the next step only.
  promptId: journey-06

- date: 07-25
  title: The Road to Troas
  passageRef: Acts 16:6-10
  passageText: "When they had gone through the region of Phrygia and Galatia, they were forbidden by the Holy Spirit to speak the word in Asia. When they had come opposite Mysia, they tried to go into Bithynia, but the Spirit didn’t allow them. Passing by Mysia, they came down to Troas. A vision appeared to Paul in the night. There was a man of Macedonia standing, begging him, and saying, “Come over into Macedonia and help us.” When he had seen the vision, immediately we sought to go out to Macedonia, concluding that the Lord had called us to preach the Good News to them."
  reflection: |
    Luke fits hundreds of miles of frustration into three sentences. Paul and his companions want to preach in the province of Asia, and they are forbidden. They turn north toward Bithynia, and “the Spirit didn’t allow them.” We aren’t told how they knew, and no reason seems to have been given. Both plans were good ones. They keep walking in the only direction left until they reach Troas and run out of land.

    There, at last, comes the vision of a man pleading, “Come over into Macedonia and help us.” Even then they have to think it over, “concluding” together that this is God’s call. Across the water are Lydia, a jailer and his household, and the church at Philippi that will become one of the great joys of Paul’s life. Asia will have its turn, too; he later spends years in Ephesus.

    None of that was visible on the road past Mysia. If you have met one closed door after another, it doesn’t follow that you have done something wrong or been set aside. An apostle could go for weeks knowing only where he wasn’t meant to be. He stayed with his friends and kept moving.
  actionStep: >-
    Recall one plan of yours that fell through. Thank God for any good that followed, or tell him plainly that you are still waiting to see it.
  promptId: journey-11

- date: 07-26
  title: Plans on the Scales
  passageRef: Proverbs 16:1-3
  passageText: "The plans of the heart belong to man, but the answer of the tongue is from Yahweh. All the ways of a man are clean in his own eyes; but Yahweh weighs the motives. Commit your deeds to Yahweh, and your plans shall succeed."
  reflection: |
    Hardly anyone makes a plan without being sure of their own good intentions. Proverbs observes this with a straight face: “All the ways of a man are clean in his own eyes.” We are only trying to help, only being fair, only thinking of the future. Meanwhile God “weighs the motives,” like a merchant who can tell how much of the sack is grain and how much is grit.

    That saying comes just before the better-known one, and it keeps us from misreading it. “Commit your deeds to Yahweh, and your plans shall succeed” could sound like a way of getting God’s signature on whatever we had already decided. But to commit something to him is to let him handle it, weigh it, and hand it back altered. Proverbs describes how life tends to go under God’s care, and the same chapter reminds us that he directs our steps whatever course we chart.

    So go ahead and plan; the book is all in favor of it. You needn’t wait until your motives are pure, either, since they probably never will be. Show him the whole mixture. It is a relief to work on something once you are no longer its only owner.
  actionStep: >-
    Read today’s plans to God, item by item. Stop at the biggest one and ask, “Why do I want this?” Then leave it with him.
  promptId: growth-06

- date: 07-27
  title: Tents and Foundations
  passageRef: Hebrews 11:8-10
  passageText: "By faith, Abraham, when he was called, obeyed to go out to the place which he was to receive for an inheritance. He went out, not knowing where he went. By faith, he lived as an alien in the land of promise, as in a land not his own, dwelling in tents with Isaac and Jacob, the heirs with him of the same promise. For he looked for the city which has the foundations, whose builder and maker is God."
  reflection: |
    Imagine the neighbors asking Abraham where he was moving to. He was seventy-five, the animals were loaded, and he had no answer to give them. “He went out, not knowing where he went.” All he had was a call and some confidence in the one who had called.

    The stranger part comes after he arrives. He reaches the promised land and goes on living there like a visitor, “dwelling in tents.” So does his son, and so does his grandson. When Sarah dies he has to bargain for a place to bury her. The letter to the Hebrews tells this story to Christians who had lost property and standing for their faith and were wondering whether they had taken a wrong turn. Feeling unsettled, the writer says, runs in the family. Abraham could bear with tent pegs because he was looking for “the city which has the foundations.”

    You may have expected to feel more established by now. A life can be faithful and still feel provisional, with some promises a long way from fulfilled. Abraham dug wells, planted a tree, and welcomed guests in a land he didn’t own. You can love the place where you are camped while God builds the lasting one.
  actionStep: >-
    Hold your house key for a moment. Thank God for the shelter you have for now, and pray for someone who is between homes.
  promptId: journey-19

- date: 07-28
  title: Not Without You
  passageRef: Exodus 33:12-15
  passageText: "Moses said to Yahweh, “Behold, you tell me, ‘Bring up this people;’ and you haven’t let me know whom you will send with me. Yet you have said, ‘I know you by name, and you have also found favor in my sight.’ Now therefore, if I have found favor in your sight, please show me your way, now, that I may know you, so that I may find favor in your sight; and consider that this nation is your people.” He said, “My presence will go with you, and I will give you rest.” Moses said to him, “If your presence doesn’t go with me, don’t carry us up from here.”"
  reflection: |
    Moses has been offered the promised land without God, and he turns it down. After the disaster of the golden calf, the Lord has said that the people may go on to the milk and honey with an angel to clear the way, but that he himself will not travel among them. They would get everything they left Egypt for, apart from his company.

    So Moses argues. He speaks with the freedom of a friend, quoting God’s own words back to him and reminding him that “this nation is your people.” The reply is more than anyone had a right to expect: “My presence will go with you, and I will give you rest.” Moses presses once more, to be certain that it includes them all. “If your presence doesn’t go with me, don’t carry us up from here.” He would sooner stay in the desert with God than arrive anywhere else without him.

    It is worth asking whether we would have taken the first offer. So many of our prayers are about getting somewhere, through the exam or out of the debt. Those are good things to ask. Moses teaches us to add the request that matters on either side of them: come with me.
  actionStep: >-
    Before your next appointment or errand, stop at the door and pray, “Lord, I don’t want to go without you. Come with me.”
  promptId: growth-30

# A safe refuge
- date: 07-29
  title: When the Mountains Move
  passageRef: Psalm 46:1-3
  passageText: "God is our refuge and strength, a very present help in trouble. Therefore we won’t be afraid, though the earth changes, though the mountains are shaken into the heart of the seas; though its waters roar and are troubled, though the mountains tremble with their swelling."
  reflection: |
    Mountains are what you steer by, the one part of the view that is supposed to stay put. This psalm imagines them sliding into the sea. For its first singers that was a picture of creation coming undone, the dry land sinking back beneath the waters from which God had called it. They thought of the worst thing that could happen and set it to music.

    Most of us have a mountain or two. It might be a parent who has always been there, a body that has always worked, or a job or a church that we assumed would last. When one of them shifts, we lose our bearings along with the thing itself. The psalm makes no claim that such things can’t happen to God’s people. Its word is “though,” and it says it again and again.

    What it does claim comes first, before any of the shaking: “God is our refuge and strength, a very present help in trouble.” He can be found in the middle of it, close at hand. And the song says our and we. It was written for people to sing together, so that anyone whose voice gave out could be carried by the rest.
  actionStep: >-
    Make your own line of the psalm and say it aloud: “God is my refuge, though...” Finish it with the change you most fear.
  promptId: gratitude-15

- date: 07-30
  title: Wings in a Barley Field
  passageRef: Ruth 2:10-12
  passageText: "Then she fell on her face and bowed herself to the ground, and said to him, “Why have I found favor in your sight, that you should take knowledge of me, since I am a foreigner?” Boaz answered her, “I have been told all about what you have done for your mother-in-law since the death of your husband, and how you have left your father, your mother, and the land of your birth, and have come to a people that you didn’t know before. May Yahweh repay your work, and a full reward be given to you from Yahweh, the God of Israel, under whose wings you have come to take refuge.”"
  reflection: |
    Ruth went out that morning hoping only to be tolerated. She was a widow from Moab, picking up dropped barley behind the harvesters so that she and Naomi could eat. Then the owner of the field told her to stay close to his workers and drink from their jars, and said that he had ordered the men to leave her alone. She is so astonished that she asks him why.

    It turns out that her story has gone ahead of her. Boaz knows what she has done for Naomi and what it cost her to leave home. He blesses her in the name of the God “under whose wings you have come to take refuge.” Others may see a foreigner scraping by; he sees someone who has run to God like a chick to its mother.

    And what do those wings look like, on that particular day? They look like water, a safe place to work, and some roasted grain at lunch. Boaz prays that God will shelter her and then becomes part of the shelter. When you ask God to take care of someone, stay alert afterward. You may own a corner of the answer.
  actionStep: >-
    Pray for someone who is new or alone where you live or work. Then offer one practical thing: a ride, an introduction, or a seat beside you.
  promptId: gratitude-02

- date: 07-31
  title: Held in His Hand
  passageRef: John 10:27-30
  passageText: "My sheep hear my voice, and I know them, and they follow me. I give eternal life to them. They will never perish, and no one will snatch them out of my hand. My Father who has given them to me is greater than all. No one is able to snatch them out of my Father’s hand. I and the Father are one."
  reflection: |
    How tight is your grip on God? On some days it feels firm enough, and on others you can hardly find him with your fingertips. When Jesus describes the safety of his sheep, he talks about a different grip altogether: “no one will snatch them out of my hand.”

    He says this in the temple, in winter, ringed by people demanding to know whether he is the Christ. In a moment they will pick up stones. He has already spoken of wolves that snatch and hired hands who run away, and he has said that the good shepherd lays down his life. So he knows what the promise will cost him. Then he doubles it. The sheep are in his Father’s hand as well, and the Father “is greater than all.” Anything that wants them must get past both, and the two are one.

    The sheep’s part is modest. They hear a voice and they follow it, probably at an uneven pace. Between those two things Jesus sets a third: “I know them.” He knows which ones startle easily and which ones lag. Keep listening and keep walking, and on the days when you feel weak, remember how strong he is.
  actionStep: >-
    Close your hand around a coin or pebble. Put it in your pocket, and whenever you touch it today, say, “You know me and you hold me.”
  promptId: scripture-09
