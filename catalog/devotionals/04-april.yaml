# He is risen
- date: 04-01
  title: Who Will Roll the Stone?
  passageRef: Mark 16:2-7
  passageText: "Very early on the first day of the week, they came to the tomb when the sun had risen. They were saying among themselves, “Who will roll away the stone from the door of the tomb for us?” for it was very big. Looking up, they saw that the stone was rolled back. Entering into the tomb, they saw a young man sitting on the right side, dressed in a white robe, and they were amazed. He said to them, “Don’t be amazed. You seek Jesus, the Nazarene, who has been crucified. He has risen. He is not here. Behold, the place where they laid him! But go, tell his disciples and Peter, ‘He goes before you into Galilee. There you will see him, as he said to you.’”"
  reflection: |
    Three women set out for a tomb with spices in their arms and no plan for getting in. A great stone lay across the entrance, and they knew it was beyond them. All along the road they kept asking each other, “Who will roll away the stone from the door of the tomb for us?” Still they walked on, because they loved Jesus and this seemed the last thing they could do for him.

    When they looked up, the stone had already been moved. The young man in white had news far larger than the problem they had brought: “He has risen. He is not here.” They had come to care for a body, and they were sent away with a message about meeting him in Galilee.

    You may be walking toward something today with a question you cannot answer. Mark does not promise that each obstacle will be gone when you arrive. He does tell us that God’s greatest work was finished while faithful people were still worrying on the road. Jesus “goes before you,” the messenger said, and you can set out on that much.
  actionStep: >-
    Look at the part of today you are least ready for. Picture the place where it will happen and pray, “Risen Jesus, you are there ahead of me.”
  promptId: scripture-17

- date: 04-02
  title: Mistaken for the Gardener
  passageRef: John 20:14-16
  passageText: "When she had said this, she turned around and saw Jesus standing, and didn’t know that it was Jesus. Jesus said to her, “Woman, why are you weeping? Who are you looking for?” She, supposing him to be the gardener, said to him, “Sir, if you have carried him away, tell me where you have laid him, and I will take him away.” Jesus said to her, “Mary.” She turned and said to him, “Rabboni!” which is to say, “Teacher!”"
  reflection: |
    Mary Magdalene looks straight at the risen Jesus and takes him for the man who tends the grounds. She has been crying outside the tomb since early morning. Peter and the other disciple have looked inside and gone home, and she has stayed, with one wish left: to find the body. She even offers to carry it herself.

    Jesus could have announced his victory at once. He begins by asking about her tears, and he listens to an answer that has nearly every fact wrong. Then he says, “Mary.” She has heard that voice say her name before, and it does what the empty tomb and two angels could not. Earlier in this Gospel he had described a shepherd who calls his own sheep by name.

    Sorrow can narrow our sight until we see only what is missing. If that is how things are for you, take some comfort from the order of events in the garden. At the very moment she was surest that he was gone, he was standing a few steps away. He knew her well before she knew him.
  actionStep: >-
    Sit still for a minute and imagine Jesus saying your first name, the way someone who loves you says it. Answer him with whatever word comes.
  promptId: journey-27

- date: 04-03
  title: The Road Away from Jerusalem
  passageRef: Luke 24:13-17
  passageText: "Behold, two of them were going that very day to a village named Emmaus, which was sixty stadia from Jerusalem. They talked with each other about all of these things which had happened. While they talked and questioned together, Jesus himself came near, and went with them. But their eyes were kept from recognizing him. He said to them, “What are you talking about as you walk, and are sad?”"
  reflection: |
    On the best day the world has ever had, two disciples are trudging out of town with long faces. Emmaus lies about seven miles off, far enough to go over everything again: the arrest, the cross, the strange report some women brought that morning. They had hoped Jesus would set Israel free. Now they speak of that hope in the past tense.

    Luke says that “Jesus himself came near, and went with them.” They are heading away from the other disciples, and he falls into step anyway. His opening words are a question: “What are you talking about as you walk, and are sad?” Nobody alive knows more about the past three days than he does, yet he lets them tell it all from the beginning. The explaining will come farther down the road.

    We sometimes keep disappointment out of our prayers on the grounds that God knows about it already. So he does, and this story suggests that he would still like to hear it from you. Tell him what you had hoped for and how it turned out. You can leave in the parts that make no sense yet.
  actionStep: >-
    Take a three-minute walk, indoors or out, and tell Jesus about one disappointment. Begin with the words “I had hoped.”
  promptId: journey-03

- date: 04-04
  title: Supper at Emmaus
  passageRef: Luke 24:28-32
  passageText: "They came near to the village where they were going, and he acted like he would go further. They urged him, saying, “Stay with us, for it is almost evening, and the day is almost over.” He went in to stay with them. When he had sat down at the table with them, he took the bread and gave thanks. Breaking it, he gave it to them. Their eyes were opened and they recognized him, then he vanished out of their sight. They said to one another, “Weren’t our hearts burning within us, while he spoke to us along the way, and while he opened the Scriptures to us?”"
  reflection: |
    The stranger seems ready to walk on into the dusk, and the two travelers will not hear of it. “Stay with us,” they urge, “for it is almost evening.” They still have no idea who he is. They know only that he has spent the afternoon opening the Scriptures to them, and that a man needs somewhere to eat and sleep.

    At the table the guest begins to act like the host. He takes the bread, gives thanks, breaks it, and hands it to them, just as he once did for a hungry crowd. In that familiar movement they know him. Only afterward do they understand the miles behind them: “Weren’t our hearts burning within us?”

    Christians have been meeting Jesus in the opened Scriptures and the broken bread ever since, and often the recognition comes late. A reading seems unremarkable and returns to you days afterward. A conversation turns out to have been the start of something. When you cannot tell whether he is near, you can still do what these two did, and ask him to stay. He needed very little persuading.
  actionStep: >-
    Before your next meal, pause with the food in front of you and pray the travelers’ invitation: “Stay with us, Lord.”
  promptId: gratitude-04

- date: 04-05
  title: A Week Late
  passageRef: John 20:26-29
  passageText: "After eight days again his disciples were inside and Thomas was with them. Jesus came, the doors being locked, and stood in the middle, and said, “Peace be to you.” Then he said to Thomas, “Reach here your finger, and see my hands. Reach here your hand, and put it into my side. Don’t be unbelieving, but believing.” Thomas answered him, “My Lord and my God!” Jesus said to him, “Because you have seen me, you have believed. Blessed are those who have not seen, and have believed.”"
  reflection: |
    For a whole week Thomas was the only one in the room who had not seen. He had been out when Jesus first came, and he told the others bluntly that he would need to touch the wounds before he believed a word of it. It must have been an awkward stretch of days. Yet John records that when they gathered again, “Thomas was with them.” He had kept coming, and they had kept a place for him.

    Jesus arrives through the locked doors and wishes them all peace. Then he turns to Thomas and offers the very evidence he asked for, almost in his own words. The scars are still there. Thomas answers with the fullest confession anyone makes in this Gospel: “My Lord and my God!”

    If other people’s certainty leaves you feeling behind, Thomas is good company. Say plainly what you find hard, and stay among people who pray while you wait. And hear the last sentence of the passage, where Jesus looks past that room to everyone who would have to trust without seeing. He had you in mind, and what he said was a blessing.
  actionStep: >-
    Think of one believer you could trust with an unanswered question. Send a short message asking whether you could talk about it sometime.
  promptId: journey-08

- date: 04-06
  title: Breakfast on the Shore
  passageRef: John 21:9-13
  passageText: "So when they got out on the land, they saw a fire of coals there, with fish and bread laid on it. Jesus said to them, “Bring some of the fish which you have just caught.” Simon Peter went up, and drew the net to land, full of one hundred fifty-three great fish. Even though there were so many, the net wasn’t torn. Jesus said to them, “Come and eat breakfast!” None of the disciples dared inquire of him, “Who are you?” knowing that it was the Lord. Then Jesus came and took the bread, gave it to them, and the fish likewise."
  reflection: |
    Someone had to gather the fuel and get that fire going, and the only one on the beach was the risen Lord. Seven disciples had been hauling up empty nets all night. At daybreak he called across the water and told them where to cast. By the time they came ashore, wet and tired, there were fish on the coals and bread beside them.

    He plainly has no need of their catch. Even so he says, “Bring some of the fish which you have just caught,” generously calling it theirs when he was the one who found it. Then comes an invitation any household would recognize: “Come and eat breakfast!” There is a serious conversation to be had with Peter, and it can wait until everyone has eaten.

    It is easy to suppose that Jesus is interested only in the part of us that prays. This morning on the lake shows him attending to cold hands and empty stomachs. If you are worn out from effort that has come to nothing, the next faithful thing may be to sit down, eat something, and let yourself be looked after.
  actionStep: >-
    Make a drink or a simple bite to eat for someone who is tired. If that someone is you, sit down to have it.
  promptId: scripture-05

- date: 04-07
  title: Asked Three Times
  passageRef: John 21:15-17
  passageText: "So when they had eaten their breakfast, Jesus said to Simon Peter, “Simon, son of Jonah, do you love me more than these?” He said to him, “Yes, Lord; you know that I have affection for you.” He said to him, “Feed my lambs.” He said to him again a second time, “Simon, son of Jonah, do you love me?” He said to him, “Yes, Lord; you know that I have affection for you.” He said to him, “Tend my sheep.” He said to him the third time, “Simon, son of Jonah, do you have affection for me?” Peter was grieved because he asked him the third time, “Do you have affection for me?” He said to him, “Lord, you know everything. You know that I have affection for you.” Jesus said to him, “Feed my sheep.”"
  reflection: |
    Peter had warmed himself at a charcoal fire in the high priest’s courtyard, where he said three times that he was no disciple of Jesus. Now there is another fire, and breakfast is over, and Jesus has three questions for him. They are really one question: “do you love me?”

    The third asking hurts, because Peter can count. But Jesus is giving him the chance to speak a true word for each false one. He never demands an account of that night. And Peter, who once boasted that he would lay down his life, has stopped making claims about his own courage. “Lord, you know everything,” he says. He rests his case on what Jesus can see in him.

    Each answer is met with work to do: lambs to feed, sheep to tend. Jesus hands the people he died for into the care of a man who let him down. After a failure we tend to assume that we may be forgiven but will never again be useful. Peter’s story says otherwise. If you can answer that one question, even shakily, there is someone for you to look after.
  actionStep: >-
    Tell Jesus three times, slowly, “You know that I love you.” Then ask him to bring to mind one person who needs your care today.
  promptId: journey-22

# A living hope
- date: 04-08
  title: An Inheritance That Keeps
  passageRef: 1 Peter 1:3-5
  passageText: "Blessed be the God and Father of our Lord Jesus Christ, who according to his great mercy caused us to be born again to a living hope through the resurrection of Jesus Christ from the dead, to an incorruptible and undefiled inheritance that doesn’t fade away, reserved in Heaven for you, who by the power of God are guarded through faith for a salvation ready to be revealed in the last time."
  reflection: |
    Almost everything we own is slowly wearing out. Cloth thins, photographs yellow, and savings buy less than they did. Peter’s first readers knew a sharper insecurity still. He addresses them as foreigners scattered through the provinces of Asia Minor, people whose faith had cost them their standing with the neighbors.

    To them he writes of an inheritance “that doesn’t fade away.” An inheritance comes by belonging to a family, and God in his mercy has given them a new birth into his. Peter calls their hope “living” for a simple reason: it is tied to Jesus, and Jesus is alive. The man writing had seen his own hopes buried, and had then eaten breakfast with the one he mourned.

    Two things are being kept safe in this long sentence. The inheritance is “reserved in Heaven,” and the heirs themselves are “guarded” by the power of God. That second promise matters on days when you doubt your own staying power. Peter goes straight on to speak of trials, so he is offering no exemption from them. He is saying that God watches over both the home you are going to and you on the way there.
  actionStep: >-
    Pick up something you own that is wearing out. Thank God for the use you have had from it, and then for one gift of his that time cannot touch.
  promptId: gratitude-14

- date: 04-09
  title: Not as a Stranger
  passageRef: Job 19:25-27
  passageText: "But as for me, I know that my Redeemer lives. In the end, he will stand upon the earth. After my skin is destroyed, then I will see God in my flesh, whom I, even I, will see on my side. My eyes will see, and not as a stranger. My heart is consumed within me."
  reflection: |
    Job’s most famous words come near the end of one of his bleakest speeches. He has just listed everyone who has turned from him: relatives, servants, close friends, even the children in the street. He believes that God is treating him as an enemy. He begs for pity and gets none. Then, with nothing changed, he says, “I know that my Redeemer lives.”

    In Israel a redeemer was the near relative who stepped in when you could not help yourself, buying back your land or your freedom. Job has no such person left, and yet he is sure that someone will stand up for him in the end. More than that, he expects to see God with his own eyes, “and not as a stranger.” Christians have long heard in this cry a hope that the risen Jesus fulfills.

    Job goes on protesting for many chapters afterward. His certainty and his anguish live in the same heart, and neither cancels the other. Yours can too. You might have a long list of things you do not understand and just one thing that you know. It is all right to bring God both.
  actionStep: >-
    Finish these two sentences aloud to God: “I do not understand…” and “But I know…” Keep each to a single line.
  promptId: journey-23

- date: 04-10
  title: Can These Bones Live?
  passageRef: Ezekiel 37:3-6
  passageText: "He said to me, “Son of man, can these bones live?” I answered, “Lord Yahweh, you know.” Again he said to me, “Prophesy over these bones, and tell them, ‘You dry bones, hear Yahweh’s word. The Lord Yahweh says to these bones: “Behold, I will cause breath to enter into you, and you will live. I will lay sinews on you, and will bring up flesh on you, and cover you with skin, and put breath in you, and you will live. Then you will know that I am Yahweh.”’”"
  reflection: |
    God walks Ezekiel around a valley full of bones and then asks for his opinion. The bones are many, and very dry. They stand for the exiles in Babylon, who have lost their city and their temple and have begun telling one another that their hope is gone.

    “Son of man, can these bones live?” To say yes would be glib, and to say no would be to forget who is asking. The prophet finds an answer that is honest in both directions: “Lord Yahweh, you know.” That turns out to be enough. God tells him to preach to this least promising of congregations, and the sermon is all about what God will do. He will supply the sinews, the skin, and the breath. The bones are asked only to hear.

    Most of us have something we have stopped praying about because it seems too far gone. This vision was given to a whole people, and it does not guarantee that every lost thing will return in the form we want. It does show that dryness sets no limit on God. When you cannot manage optimism, Ezekiel’s answer is still open to you.
  actionStep: >-
    Name one situation you have given up praying about. Bring it to God once more, using only the words “Lord, you know.”
  promptId: scripture-25

- date: 04-11
  title: Martha on the Road
  passageRef: John 11:23-27
  passageText: "Jesus said to her, “Your brother will rise again.” Martha said to him, “I know that he will rise again in the resurrection at the last day.” Jesus said to her, “I am the resurrection and the life. He who believes in me will still live, even if he dies. Whoever lives and believes in me will never die. Do you believe this?” She said to him, “Yes, Lord. I have come to believe that you are the Christ, God’s Son, he who comes into the world.”"
  reflection: |
    Lazarus has been buried four days when his sister hears that Jesus is finally coming. Martha goes out to meet him and tells him that if he had been there, her brother would not have died. When he says, “Your brother will rise again,” she gives the answer she has been taught, and has probably heard from one visitor after another. Yes, at the last day. It is true, and it seems a very long way off.

    Jesus takes that distant hope and stands it in front of her. “I am the resurrection and the life.” The future she believes in has a face, and he has walked to Bethany to be with her. Then he asks, “Do you believe this?”

    Her reply makes no claim to have followed everything. She tells him who she trusts him to be: “the Christ, God’s Son.” And she says it while the tomb is still sealed. That is where all of us stand who have buried someone we love. We have few details about the life to come, and we still weep, as Jesus himself would a few minutes later. But we know whose hands our dead are in.
  actionStep: >-
    Say the name of someone who has died and whom you miss. Thank God for one particular thing about them, then read Jesus’ words to Martha aloud.
  promptId: scripture-28

- date: 04-12
  title: At My Right Hand
  passageRef: Psalm 16:8-11
  passageText: "I have set Yahweh always before me. Because he is at my right hand, I shall not be moved. Therefore my heart is glad, and my tongue rejoices. My body shall also dwell in safety. For you will not leave my soul in Sheol, neither will you allow your holy one to see corruption. You will show me the path of life. In your presence is fullness of joy. In your right hand there are pleasures forever more."
  reflection: |
    “I have set Yahweh always before me,” says David, as if describing where he keeps something he needs all day. The psalm began with a plea for protection, so there is some danger about. Others around him are running after other gods. His own practice is to keep turning his attention back to the Lord, who is as close as a companion at his elbow.

    The effect spreads through the whole man. His heart is glad, his tongue rejoices, and even his body can rest. Then his confidence runs out past the edge of his life. He cannot believe that a God so near would abandon him to Sheol, the place of the dead. At Pentecost, Peter quoted these lines and said that they had come true in Jesus, whom the grave could not keep.

    That large hope grew out of a small, repeated act. Setting the Lord before you is something you do at the sink or in a corridor, and do again an hour later when you find you have forgotten. The forgetting need not discourage you. He has been at your right hand the entire time.
  actionStep: >-
    Put a small object where your right hand will meet it today, in a pocket or beside your work. Each time you touch it, remember that God is near.
  promptId: growth-16

- date: 04-13
  title: A Feast for All Peoples
  passageRef: Isaiah 25:6-9
  passageText: "In this mountain, Yahweh of Armies will make all peoples a feast of choice meat, a feast of choice wines, of choice meat full of marrow, of well refined choice wines. He will destroy in this mountain the surface of the covering that covers all peoples, and the veil that is spread over all nations. He has swallowed up death forever! The Lord Yahweh will wipe away tears from off all faces. He will take the reproach of his people away from off all the earth, for Yahweh has spoken it. It shall be said in that day, “Behold, this is our God! We have waited for him, and he will save us! This is Yahweh! We have waited for him. We will be glad and rejoice in his salvation!”"
  reflection: |
    When Isaiah wants to describe the future God has planned, he starts with the menu. There will be rich meat and well-aged wine, the kind of meal a farming family might see once in years. The surrounding chapters are full of ruined cities and judgment on the nations, which makes the guest list astonishing. The table is laid for “all peoples.”

    While the guests eat, their host has something else to swallow. A covering lies over every nation, like the cloth drawn over a body, and God pulls it away. “He has swallowed up death forever!” Then the one who has done this enormous thing does a very small one. He “will wipe away tears from off all faces.” That cannot be done from a distance or to a crowd. It takes a hand, and one face at a time.

    The people at the feast say twice, “We have waited for him.” They remember how long it was. If you are grieving, this passage does not hurry you. It expects you to arrive with your face still wet, and it tells you who will meet you there.
  actionStep: >-
    Send a few words to someone who has been bereaved, even if it was long ago. Mention the person they lost by name.
  promptId: journey-09

- date: 04-14
  title: Labor Not in Vain
  passageRef: 1 Corinthians 15:54-58
  passageText: "But when this perishable body will have become imperishable, and this mortal will have put on immortality, then what is written will happen: “Death is swallowed up in victory.” “Death, where is your sting? Hades, where is your victory?” The sting of death is sin, and the power of sin is the law. But thanks be to God, who gives us the victory through our Lord Jesus Christ. Therefore, my beloved brothers, be steadfast, immovable, always abounding in the Lord’s work, because you know that your labor is not in vain in the Lord."
  reflection: |
    After fifty-some verses on the resurrection of the dead, Paul ends by sending everyone back to work. Some in Corinth had been saying that the dead are not raised, and he has answered with witnesses, with arguments, and with pictures of seeds and stars. By now he is almost singing. He borrows lines from the prophets and taunts the old enemy to its face: “Death, where is your sting?”

    He knows that it stings at present. The song belongs to the day when this mortal body “will have put on immortality,” and Paul is learning the words early because Christ has already been raised. That future gives weight to everything done in the meantime: “your labor is not in vain in the Lord.”

    A great deal of loving work seems to vanish as soon as it is done. The meal is eaten, the lesson is forgotten, the person you visited cannot remember that you came. If death had the last word, all of it would be lost in the end. Since God raises the dead, he can be trusted to keep these things too.
  actionStep: >-
    Choose one chore that will only need doing again tomorrow. Do a few minutes of it now, and say as you finish, “In the Lord, this is not in vain.”
  promptId: growth-25

# Made new
- date: 04-15
  title: The Account Is Closed
  passageRef: 2 Corinthians 5:17-19
  passageText: "Therefore if anyone is in Christ, he is a new creation. The old things have passed away. Behold, all things have become new. But all things are of God, who reconciled us to himself through Jesus Christ, and gave to us the ministry of reconciliation; namely, that God was in Christ reconciling the world to himself, not reckoning to them their trespasses, and having committed to us the word of reconciliation."
  reflection: |
    In most quarrels, each side waits for the other to move first. Paul knew this well, since his own friendship with the church in Corinth had been badly strained when he wrote this letter. So it is striking to hear him describe a breach in which the wronged party made the whole journey. “God was in Christ reconciling the world to himself, not reckoning to them their trespasses.”

    Reckoning is what we do when we keep a tally. God had every right to keep one, and in Christ he came to make peace. The result is so thorough that Paul reaches back to the first page of the Bible for a comparison. Anyone in Christ is “a new creation.” You may wake with the same temper and the same history, but they no longer settle who you are or where you stand with God.

    People who have been reconciled are then trusted with “the word of reconciliation.” We get to tell others that the way home is open. They will find that easier to believe if they hear it from someone who has stopped keeping such careful count of small offenses.
  actionStep: >-
    Think of one minor slight you have been keeping on record. Jot it on a scrap of paper, thank God for his mercy to you, and throw the scrap away.
  promptId: growth-23

- date: 04-16
  title: A Heart of Flesh
  passageRef: Ezekiel 36:25-27
  passageText: "I will sprinkle clean water on you, and you will be clean. I will cleanse you from all your filthiness, and from all your idols. I will also give you a new heart, and I will put a new spirit within you. I will take away the stony heart out of your flesh, and I will give you a heart of flesh. I will put my Spirit within you, and cause you to walk in my statutes. You will keep my ordinances and do them."
  reflection: |
    Count how many times God says “I will” in these three verses. He is speaking to exiles who had broken faith with him for generations, and who had shown that warnings and fresh starts were not enough to change them. So he takes the whole task on himself. He will wash them, he will replace what has gone hard, and he will put his own Spirit inside them. Their obedience comes last, as the result.

    The new heart will be softer than the old one, and that is a risk. Stone has its advantages: it cannot be bruised, and nothing keeps it awake. But it cannot love anyone either. A “heart of flesh” is alive, able to be moved by God and by other people.

    Hearts usually harden a little at a time, sometimes through sin and sometimes just from having had too much to bear. If you have found yourself unmoved lately by things that once mattered, scolding yourself is unlikely to help. Take the numb place to the one who made this promise, and give him permission to begin.
  actionStep: >-
    Run water over your hands for a few moments. As you do, pray, “Wash me, Lord, and soften what has grown hard.”
  promptId: scripture-21

- date: 04-17
  title: Out of the Miry Clay
  passageRef: Psalm 40:1-3
  passageText: "I waited patiently for Yahweh. He turned to me, and heard my cry. He brought me up also out of a horrible pit, out of the miry clay. He set my feet on a rock, and gave me a firm place to stand. He has put a new song in my mouth, even praise to our God. Many shall see it, and fear, and shall trust in Yahweh."
  reflection: |
    The trouble with deep mud is that struggling sinks you further. David never tells us what his “horrible pit” was, whether illness, enemies, or his own wrongdoing, and the silence leaves room for ours. He tells us only that there was nothing to push against. His whole contribution to the rescue was to cry out and to wait.

    Everything else is God’s doing. He turned, he heard, he lifted, and he “gave me a firm place to stand.” To someone who has been sinking, plain solid ground is a wonder. Even the song is a gift, put into a mouth that had been used for calling for help. David expects that others will hear it and find the courage to trust God too.

    The first sentence of the psalm takes a second to read, and may have taken years to live. If you are still in that sentence, the length of the wait is no evidence that you have gone unheard. If you have come through it, consider who might need your story. Tell it with the mud left in, since that is the part a sinking person will recognize.
  actionStep: >-
    Put both feet flat on the floor and feel it hold you. Thank God for one thing he has brought you out of, or ask him for the footing you need.
  promptId: journey-20

- date: 04-18
  title: Hidden with Christ
  passageRef: Colossians 3:1-4
  passageText: "If then you were raised together with Christ, seek the things that are above, where Christ is, seated on the right hand of God. Set your mind on the things that are above, not on the things that are on the earth. For you died, and your life is hidden with Christ in God. When Christ, our life, is revealed, then you will also be revealed with him in glory."
  reflection: |
    The most important fact about you cannot be seen by anyone you will meet today. “Your life is hidden with Christ in God,” Paul tells the Colossians. They needed to hear it, because some teachers had been grading them on things that show: what they ate, which festivals they kept, what visions they could report. Paul answers that they have already died and been raised with Christ. There is no higher rank to earn.

    Setting your mind on “the things that are above” might sound like losing interest in ordinary life. Read on, though, and the things above turn out to include compassion, humility, and patience with the people you live among. To look up is to remember where Christ is, and to take your bearings from him.

    We hide things when we want to keep them safe, and a hidden thing is also easy to overlook. Both are true of your life in God. It may look unimpressive for now, even to you. Paul says that it will be revealed when Christ is. Until then, neither praise nor criticism can reach the place where it is kept.
  actionStep: >-
    Before you next check messages or anything else that tells you how you are doing, stop and say, “My life is hidden with Christ in God.”
  promptId: growth-21

- date: 04-19
  title: Clean Clothes for Joshua
  passageRef: Zechariah 3:3-5
  passageText: "Now Joshua was clothed with filthy garments, and was standing before the angel. He answered and spoke to those who stood before him, saying, “Take the filthy garments off him.” To him he said, “Behold, I have caused your iniquity to pass from you, and I will clothe you with rich clothing.” I said, “Let them set a clean turban on his head.” So they set a clean turban on his head, and clothed him; and Yahweh’s angel was standing by."
  reflection: |
    In Zechariah’s vision the high priest stands before heaven’s court in filthy clothes. This Joshua served the exiles who had come home to Jerusalem, and he represented them all before God. If he is unfit, so are they. Satan stands beside him ready to accuse, and the evidence is all over his robe.

    Joshua says nothing in his own defense. The Lord has already rebuked the accuser, and now the order is given: “Take the filthy garments off him.” No one pretends that the clothes were clean, and no one sends him off to scrub them. They are simply removed, and his guilt with them, and he is dressed in “rich clothing.” The prophet gets so caught up that he interrupts his own vision to ask for a clean turban as well. He gets it.

    You may know an accusing voice that is hard to answer because some of what it says is accurate. This scene relieves you of having to win the argument. God sees the same stains and wants you clean and back in his service. Admit what is true, and then stand still and let yourself be dressed.
  actionStep: >-
    The next time you put on a clean piece of clothing, confess one thing to God in a sentence, and thank him for taking it away.
  promptId: growth-20

- date: 04-20
  title: Brother Saul
  passageRef: Acts 9:17-19
  passageText: "Ananias departed and entered into the house. Laying his hands on him, he said, “Brother Saul, the Lord, who appeared to you on the road by which you came, has sent me that you may receive your sight and be filled with the Holy Spirit.” Immediately something like scales fell from his eyes, and he received his sight. He arose and was baptized. He took food and was strengthened. Saul stayed several days with the disciples who were at Damascus."
  reflection: |
    Ananias had every reason to stay away from that house. The man inside had come to Damascus with papers authorizing him to arrest people like Ananias. When the Lord told him to go, he pointed this out, and the Lord assured him that Saul had been chosen for a new purpose. So he went, and found the terror of the church sitting blind, three days without food or water.

    He lays his hands on him, and the first word out of his mouth is “Brother.” Saul has done nothing yet to prove himself. He has preached no sermon and written no letter. Before he can see again, he feels a touch and hears one of his intended victims call him family. Then come sight, baptism, and a meal.

    Jesus had met Saul on the road in a blaze of light, and could have finished the work alone. He chose to bring in an ordinary disciple with understandable misgivings. People who are starting over still need someone to treat the change as real. There may be a person near you who is trying to live differently and keeps being greeted as who they used to be.
  actionStep: >-
    Think of someone who is making a new start. Tell them, in person or by message, one good change you have seen.
  promptId: growth-24

- date: 04-21
  title: Rich in Mercy
  passageRef: Ephesians 2:4-9
  passageText: "But God, being rich in mercy, for his great love with which he loved us, even when we were dead through our trespasses, made us alive together with Christ—by grace you have been saved—and raised us up with him, and made us to sit with him in the heavenly places in Christ Jesus, that in the ages to come he might show the exceeding riches of his grace in kindness toward us in Christ Jesus; for by grace you have been saved through faith, and that not of yourselves; it is the gift of God, not of works, that no one would boast."
  reflection: |
    Paul has just finished describing people who were spiritually dead, and he has included himself. The paragraph seems to have nowhere left to go. Then it turns on two short words: “But God.” From there on, all the action is his. He loved us, made us alive, raised us, and gave us a seat with Christ. Paul is so eager to get to the point that he breaks into his own sentence to say it: “by grace you have been saved.”

    And why did God do it? The reasons given are all found in him. He is “rich in mercy,” and he wants to go on showing kindness through “the ages to come.” Apparently one lifetime is too short for all he has in mind.

    Many of us are uneasy with a large gift. We protest, or start working out how to repay it, because being in credit feels safer than being loved. Good works do have their place, and Paul comes to them in the very next verse as the life God has prepared for us. They grow out of the gift. Today can begin with your simply having received it.
  actionStep: >-
    When someone offers you a kindness or a compliment today, say only “Thank you.” Practice now by saying it to God with your hands open.
  promptId: gratitude-08

# The good shepherd
- date: 04-22
  title: Beside Still Waters
  passageRef: Psalm 23:1-3
  passageText: "Yahweh is my shepherd: I shall lack nothing. He makes me lie down in green pastures. He leads me beside still waters. He restores my soul. He guides me in the paths of righteousness for his name’s sake."
  reflection: |
    David had kept sheep, so he knew what he was admitting when he cast himself as one. A sheep cannot plan a route or store up food. In the dry hills around Bethlehem, grass came in scattered patches and safe water had to be found. Whether a flock did well depended almost wholly on who was leading it. “I shall lack nothing” is a statement about the shepherd.

    Look at what this shepherd does first. Before there is any mention of paths, he has the sheep lie down. He brings it to water calm enough to drink from. “He restores my soul,” David says, and only then, “He guides me.” The walking is real, and the paths are right ones, but they are traveled by a creature that has been fed and rested.

    We often run the psalm backward, hoping to earn a rest by covering enough ground. Then the ground never runs out. If a small patch of green turns up in your day, ten free minutes or an early night, consider that you may have been led to it. You can lie down while there is still work to do, because the shepherd is awake.
  actionStep: >-
    Pour a glass of water and drink it sitting down, with nothing else in your hands. Between sips, repeat, “He restores my soul.”
  promptId: growth-07

- date: 04-23
  title: Through the Valley
  passageRef: Psalm 23:4-6
  passageText: "Even though I walk through the valley of the shadow of death, I will fear no evil, for you are with me. Your rod and your staff, they comfort me. You prepare a table before me in the presence of my enemies. You anoint my head with oil. My cup runs over. Surely goodness and loving kindness shall follow me all the days of my life, and I will dwell in Yahweh’s house forever."
  reflection: |
    Halfway through the best-known psalm, David stops talking about God and starts talking to him. In the green pastures he spoke of the Lord as a shepherd who leads and restores. Now the path drops into “the valley of the shadow of death,” and the words become “you are with me.” The change happens at the darkest point in the poem.

    Nothing suggests that the sheep has strayed. The right path sometimes runs through a ravine, and the shepherd comes along with a club for predators and a staff for steering. Then the picture changes, and he is a host, spreading a table and filling a cup to the brim. The enemies are still there. David eats his dinner in full view of them.

    We would prefer to be comforted by having the trouble removed, and it is right to ask for that. This psalm tells of the care that comes in the meantime: company in the dark, and nourishment while things are unresolved. A frightened person keeps glancing back to see what is coming after them. When David looks over his shoulder, he sees “goodness and loving kindness,” and they have been following him all his life.
  actionStep: >-
    Learn five words by heart: “for you are with me.” Say them five times now, leaning on a different word each time.
  promptId: scripture-12

- date: 04-24
  title: When the Wolf Comes
  passageRef: John 10:11-15
  passageText: "I am the good shepherd. The good shepherd lays down his life for the sheep. He who is a hired hand, and not a shepherd, who doesn’t own the sheep, sees the wolf coming, leaves the sheep, and flees. The wolf snatches the sheep, and scatters them. The hired hand flees because he is a hired hand, and doesn’t care for the sheep. I am the good shepherd. I know my own, and I’m known by my own; even as the Father knows me, and I know the Father. I lay down my life for the sheep."
  reflection: |
    On a calm afternoon you could not tell a hired hand from a shepherd. Both walk with the flock and both carry a stick. The difference shows when a wolf comes over the ridge, and one of them remembers that these animals are not his and that no wage is worth dying for.

    Jesus says this just after a man he healed of blindness has been thrown out by the leaders who should have cared for him. Jesus went and found him. Now he explains what kind of keeper he is: “I know my own, and I’m known by my own.” He even compares that knowledge to the closeness between himself and the Father. And twice in these few verses he says that the shepherd lays down his life. When the soldiers came to the garden, he stepped forward and told them to let his friends go.

    If people have left when your life became difficult, you may half expect the same from God, and try to be as little trouble as possible. But Jesus has already seen the worst that loving you could cost him. He saw it coming, and he stayed.
  actionStep: >-
    Tell Jesus about one trouble you have been playing down, even in prayer. End with the words “I am yours, and you will not run.”
  promptId: scripture-16

- date: 04-25
  title: I Myself Will Search
  passageRef: Ezekiel 34:11-12
  passageText: "For the Lord Yahweh says: “Behold, I myself, even I, will search for my sheep, and will seek them out. As a shepherd seeks out his flock in the day that he is among his sheep that are scattered abroad, so I will seek out my sheep. I will deliver them out of all places where they have been scattered in the cloudy and dark day.”"
  reflection: |
    Some sheep wander off, and others are scattered by the people who were meant to look after them. Ezekiel 34 is about the second kind. God has been speaking in anger to Israel’s rulers, shepherds who fed themselves, wore the wool, and never bandaged an injury or went after a stray. Under their harsh care the flock has ended up strewn across foreign lands, and nobody is looking for it.

    So God announces that he will go in person. “I myself, even I, will search for my sheep.” He piles up the words as though he wants no misunderstanding about who is coming. The search will cover “all places” where they were driven “in the cloudy and dark day.” Centuries later, when Jesus called himself the good shepherd, this was the promise he was taking up.

    If someone with authority has hurt you, especially in God’s name, this chapter shows whose side God takes. He holds those shepherds to account and removes the flock from their hands. He does not blame the sheep for running. Wherever you went to be safe, it is one of the places he has promised to look.
  actionStep: >-
    Pray by name for one person who has been hurt by a leader or a church, yourself included if that is so. Ask God to find them and give them safe company.
  promptId: scripture-09

- date: 04-26
  title: Carried Home Rejoicing
  passageRef: Luke 15:4-7
  passageText: "Which of you men, if you had one hundred sheep, and lost one of them, wouldn’t leave the ninety-nine in the wilderness, and go after the one that was lost, until he found it? When he has found it, he carries it on his shoulders, rejoicing. When he comes home, he calls together his friends and his neighbors, saying to them, ‘Rejoice with me, for I have found my sheep which was lost!’ I tell you that even so there will be more joy in heaven over one sinner who repents, than over ninety-nine righteous people who need no repentance."
  reflection: |
    The complaint against Jesus was that he welcomed sinners and ate with them. He answered it with a story about a man who counts his flock, gets ninety-nine, and cannot leave it at that. The man goes after the missing one “until he found it.” No time limit is mentioned.

    Think about the moment of finding. He has been climbing over rough country for hours on account of this animal, and he has a long walk back with its full weight across his neck. We would understand some muttering. Jesus says that he carries it “on his shoulders, rejoicing,” and that when he gets home he is still too happy to go to bed, and calls the neighbors in. This, he tells the grumblers, is how heaven feels about one sinner who repents.

    What often delays our turning back to God is the reception we imagine. We brace for a sigh, a lecture, or a period of coolness. Jesus knows his Father better than we do, and the word he keeps using is joy. However you came to be where you are, being found will make someone very glad.
  actionStep: >-
    If there is something you have been avoiding with God, tell him now in one sentence. Then spend a minute picturing the shepherd’s face as he lifts the sheep.
  promptId: journey-10

- date: 04-27
  title: Fed All My Life Long
  passageRef: Genesis 48:15-16
  passageText: "He blessed Joseph, and said, “The God before whom my fathers Abraham and Isaac walked, the God who has fed me all my life long to this day, the angel who has redeemed me from all evil, bless the lads, and let my name be named on them, and the name of my fathers Abraham and Isaac. Let them grow into a multitude upon the earth.”"
  reflection: |
    Jacob is old, nearly blind, and propped up in bed, with two grandsons brought close for a blessing. He has had a turbulent life. He cheated his brother, was cheated by his uncle, buried Rachel beside a road, and spent years believing that Joseph was dead. On arriving in Egypt, he told Pharaoh that his days had been few and hard.

    Now he looks over the same years and finds another way to tell them. He speaks of “the God who has fed me all my life long to this day.” Jacob had been a working shepherd, out in the heat and the frost, and he knew what it takes to keep a flock fed. He sees that all the time he was scheming to provide for himself, somebody was tending him. The best thing he can ask for the boys is that the same God will do the same for them.

    Both of his accounts were true, and you may have two of your own. There is no need to deny the hard one. But try telling the other now and then, the one in which you were provided for, and let someone younger hear it.
  actionStep: >-
    Divide your life so far into three parts. For each, name one way God kept you going, then ask him to bless a younger person you know.
  promptId: journey-18

- date: 04-28
  title: The Great Shepherd’s Blessing
  passageRef: Hebrews 13:20-21
  passageText: "Now may the God of peace, who brought again from the dead the great shepherd of the sheep with the blood of an eternal covenant, our Lord Jesus, make you complete in every good work to do his will, working in you that which is well pleasing in his sight, through Jesus Christ, to whom be the glory forever and ever. Amen."
  reflection: |
    The letter to the Hebrews asks a lot of tired people. Its readers had been insulted and robbed for their faith, and some had stopped coming to meetings. For thirteen chapters the writer urges them to hold on, draw near, and run with endurance. Then, just before signing off, he stops urging and prays for them.

    He asks “the God of peace” to make them “complete in every good work,” and he mentions what this God has already done. He “brought again from the dead the great shepherd of the sheep.” The shepherd has gone into the one place from which no flock could be retrieved, and has been led out the other side. That is the power now called on to help a few discouraged believers get through their week.

    The prayer also says where God will be while they try: “working in you.” He supplies what he asks for. So when you look at what today requires and then at what you have to meet it with, include him in the count. These verses are a blessing, and the only thing they leave for you to say is the last word, “Amen.”
  actionStep: >-
    Read the passage aloud twice. The first time, put your own name in place of “you.” The second time, use the name of someone who is weary.
  promptId: scripture-29

# With us always
- date: 04-29
  title: The Wings of the Dawn
  passageRef: Psalm 139:7-12
  passageText: "Where could I go from your Spirit? Or where could I flee from your presence? If I ascend up into heaven, you are there. If I make my bed in Sheol, behold, you are there! If I take the wings of the dawn, and settle in the uttermost parts of the sea, even there your hand will lead me, and your right hand will hold me. If I say, “Surely the darkness will overwhelm me. The light around me will be night,” even the darkness doesn’t hide from you, but the night shines as the day. The darkness is like light to you."
  reflection: |
    David tries out every direction he can think of. Up to heaven, down to the place of the dead, east to where the morning starts, west to the far side of the sea. It is hard to tell at first whether he is marveling or looking for an exit, since he does use the word “flee.” Being completely known, as the opening of this psalm describes, can make a person want to hide.

    But see what he finds at the end of each imagined journey. The hand that catches up with him is gentle: “even there your hand will lead me, and your right hand will hold me.” Last of all he tries the dark, and learns that it is dark only to him. To God, “the night shines as the day.”

    That distinction can help when you have lost all sense of God’s presence. The psalm does not say that you will always be able to see. It says that he can. A hospital ward, an unfamiliar city, and a low mood that will not lift are all within his reach, and you do not have to find your way out of them before he can get to you.
  actionStep: >-
    Name the place or hour in your life where God seems farthest away. Close your eyes and say of it, “Even there your hand will hold me.”
  promptId: journey-28

- date: 04-30
  title: But Some Doubted
  passageRef: Matthew 28:16-20
  passageText: "But the eleven disciples went into Galilee, to the mountain where Jesus had sent them. When they saw him, they bowed down to him, but some doubted. Jesus came to them and spoke to them, saying, “All authority has been given to me in heaven and on earth. Go and make disciples of all nations, baptizing them in the name of the Father and of the Son and of the Holy Spirit, teaching them to observe all things that I commanded you. Behold, I am with you always, even to the end of the age.” Amen."
  reflection: |
    Matthew could easily have left out three words. It is the last scene of his Gospel, the risen Jesus is standing on a mountain in Galilee, and the disciples are bowing before him. “But some doubted,” he adds. Even the number is a little painful. There used to be twelve.

    Jesus does not sort them into the sure and the unsure. He comes closer and gives the same commission to them all: go, make disciples of all nations, baptize, teach. It is an absurdly large task for eleven men, and he places it between two statements about himself. Before it comes “All authority has been given to me.” After it comes “I am with you always.” The book that began by naming him Immanuel, God with us, ends with him promising to remain so.

    You might be waiting to feel more certain before you speak of your faith or help someone else with theirs. The church began with people who worshiped and wavered on the same hillside, and then went down and did as he said. Their confidence had room to grow on the way, with him for company.
  actionStep: >-
    As you next go out through your door, pause on the threshold and ask Jesus to make you of use to one person before you come back.
  promptId: journey-16

# Dated feasts
- date: 2028-04-09
  title: Tears on Palm Sunday
  passageRef: Luke 19:37-42
  passageText: "As he was now getting near, at the descent of the Mount of Olives, the whole multitude of the disciples began to rejoice and praise God with a loud voice for all the mighty works which they had seen, saying, “Blessed is the King who comes in the name of the Lord! Peace in heaven, and glory in the highest!” Some of the Pharisees from the multitude said to him, “Teacher, rebuke your disciples!” He answered them, “I tell you that if these were silent, the stones would cry out.” When he came near, he saw the city and wept over it, saying, “If you, even you, had known today the things which belong to your peace! But now, they are hidden from your eyes.”"
  reflection: |
    In the middle of his own parade, Jesus begins to cry. He is riding a borrowed colt down the Mount of Olives, over cloaks spread on the road, and his disciples are shouting, “Blessed is the King who comes in the name of the Lord!” When some Pharisees ask him to hush them, he refuses. This praise is so fitting that if it stopped, “the stones would cry out.”

    Then the city comes into view, and he weeps over it. He can see the ruin that lies ahead for Jerusalem, and how it is missing “the things which belong to your peace.” Within days he will be condemned there, yet his tears are for the people inside the walls. He keeps riding toward them.

    Palm Sunday holds both sounds, the singing and the weeping, and you need not choose between them. Praise him today as gladly as you can, for he really is the King. Then stay near enough to see what kind of king he is. The week that begins here will show how far he is willing to go for people who do not recognize him, and at times that has been each of us.
  actionStep: >-
    From a window or doorway, look out over the place where you live. Praise Jesus as its King, and ask for its peace.
  promptId: scripture-13

- date: 2028-04-14
  title: From Top to Bottom
  passageRef: Mark 15:37-39
  passageText: "Jesus cried out with a loud voice, and gave up the spirit. The veil of the temple was torn in two from the top to the bottom. When the centurion, who stood by opposite him, saw that he cried out like this and breathed his last, he said, “Truly this man was the Son of God!”"
  reflection: |
    The officer in charge of the execution had the clearest view of anyone. It was his job to stand facing the cross until the prisoner was dead, and he had no doubt done it before. As far as we know, he had seen no healings and heard no parables. He saw how Jesus died, and he said, “Truly this man was the Son of God!” In the whole of Mark’s Gospel, no human being has confessed it so plainly until now.

    Between the last breath and the soldier’s words, Mark takes us for one sentence to the temple. The great veil that screened the holy presence of God is “torn in two from the top to the bottom.” The direction tells us whose work it is. A way has been opened, and the first to come near is a foreigner who helped to carry out the sentence.

    Good Friday asks very little of us in the way of words. Christians have spent centuries pondering what happened in that hour and have not reached the end of it. For today, it is enough to stand where the centurion stood and look. This is the Son of God, and this is how he has loved us.
  actionStep: >-
    Turn off every sound you can and keep three minutes of silence before a cross, real or imagined. Close with the centurion’s words.
  promptId: scripture-16

- date: 2028-04-16
  title: The Living Among the Dead
  passageRef: Luke 24:4-9
  passageText: "While they were greatly perplexed about this, behold, two men stood by them in dazzling clothing. Becoming terrified, they bowed their faces down to the earth. They said to them, “Why do you seek the living among the dead? He isn’t here, but is risen. Remember what he told you when he was still in Galilee, saying that the Son of Man must be delivered up into the hands of sinful men and be crucified, and the third day rise again?” They remembered his words, returned from the tomb, and told all these things to the eleven and to all the rest."
  reflection: |
    “Why do you seek the living among the dead?” It hardly seems a fair question. The women had watched Jesus die, had followed to see where he was laid, and had come back at dawn with the spices they prepared. They were looking in the only sensible place. But the two men in dazzling clothes speak as if a tomb were the oddest spot in the world to expect him. “He isn’t here, but is risen.”

    Then they tell the women to remember. Back in Galilee he had said all of this, the cross and the third day too, and at the time no one could take it in. Now the words come back with their meaning showing. He has done just what he said he would. The women hurry off to tell the eleven, and Luke never mentions the spices again.

    This Easter may find you joyful, or tired, or still “greatly perplexed,” as they were. The news is the same in every case, for it was true before anyone felt it. Jesus Christ is alive. Death has done all it can to him, and he has come through to share his life with you. Alleluia!
  actionStep: >-
    Pass the news on as the women did. Call or message someone who will be glad to hear it, and say, “Christ is risen!”
  promptId: scripture-17
