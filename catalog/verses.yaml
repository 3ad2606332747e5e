- date: "01-01"
  reference: Lamentations 3:22-23
  text: "It is because of Yahweh’s loving kindnesses that we are not consumed, because his compassion doesn’t fail. They are new every morning. Great is your faithfulness."
- date: "01-02"
  reference: Isaiah 43:19
  text: "Behold, I will do a new thing. It springs out now. Don’t you know it? I will even make a way in the wilderness, and rivers in the desert."
- date: "01-03"
  reference: 2 Corinthians 5:17
  text: "Therefore if anyone is in Christ, he is a new creation. The old things have passed away. Behold, all things have become new."
- date: "01-04"
  reference: Proverbs 3:5-6
  text: "Trust in Yahweh with all your heart, and don’t lean on your own understanding. In all your ways acknowledge him, and he will make your paths straight."
- date: "01-05"
  reference: Psalm 90:12
  text: "So teach us to count our days, that we may gain a heart of wisdom."
- date: "01-06"
  reference: Matthew 2:2
  text: "Where is he who is born King of the Jews? For we saw his star in the east, and have come to worship him."
- date: "01-07"
  reference: Isaiah 60:1
  text: "Arise, shine; for your light has come, and Yahweh’s glory has risen on you."
- date: "01-08"
  reference: Psalm 119:105
  text: "Your word is a lamp to my feet, and a light for my path."
- date: "01-09"
  reference: Psalm 46:10
  text: "Be still, and know that I am God. I will be exalted among the nations. I will be exalted in the earth."
- date: "01-10"
  reference: Matthew 11:28
  text: "Come to me, all you who labor and are heavily burdened, and I will give you rest."
- date: "01-11"
  reference: Psalm 23:1
  text: "Yahweh is my shepherd: I shall lack nothing."
- date: "01-12"
  reference: John 14:27
  text: "Peace I leave with you. My peace I give to you; not as the world gives, I give to you. Don’t let your heart be troubled, neither let it be fearful."
- date: "01-13"
  reference: Isaiah 41:10
  text: "Don’t you be afraid, for I am with you. Don’t be dismayed, for I am your God. I will strengthen you. Yes, I will help you. Yes, I will uphold you with the right hand of my righteousness."
- date: "01-14"
  reference: Philippians 4:6
  text: "In nothing be anxious, but in everything, by prayer and petition with thanksgiving, let your requests be made known to God."
- date: "01-15"
  reference: Psalm 100:3
  text: "Know that Yahweh, he is God. It is he who has made us, and we are his. We are his people, and the sheep of his pasture."
- date: "01-16"
  reference: Isaiah 49:13
  text: "Sing, heavens, and be joyful, earth! Break out into singing, mountains, for Yahweh has comforted his people, and will have compassion on his afflicted."
- date: "01-17"
  reference: 2 Corinthians 13:14
  text: "The grace of the Lord Jesus Christ, God’s love, and the fellowship of the Holy Spirit be with you all. Amen."
- date: "01-18"
  reference: Psalm 126:3
  text: "Yahweh has done great things for us, and we are glad."
- date: "01-19"
  reference: Deuteronomy 6:4-5
  text: "Hear, Israel: Yahweh is our God. Yahweh is one. You shall love Yahweh your God with all your heart, with all your soul, and with all your might."
- date: "01-20"
  reference: Micah 6:8
  text: "He has shown you, O man, what is good. What does Yahweh require of you, but to act justly, to love mercy, and to walk humbly with your God?"
- date: "01-21"
  reference: Psalm 91:4
  text: "He will cover you with his feathers. Under his wings you will take refuge. His faithfulness is your shield and rampart."
- date: "01-22"
  reference: Psalm 138:3
  text: "In the day that I called, you answered me. You encouraged me with strength in my soul."
- date: "01-23"
  reference: John 15:12
  text: "This is my commandment, that you love one another, even as I have loved you."
- date: "01-24"
  reference: Proverbs 10:12
  text: "Hatred stirs up strife, but love covers all wrongs."
- date: "01-25"
  reference: Psalm 124:8
  text: "Our help is in Yahweh’s name, who made heaven and earth."
- date: "01-26"
  reference: Romans 12:9
  text: "Let love be without hypocrisy. Abhor that which is evil. Cling to that which is good."
- date: "01-27"
  reference: James 1:5
  text: "But if any of you lacks wisdom, let him ask of God, who gives to all liberally and without reproach, and it will be given to him."
- date: "01-28"
  reference: Psalm 68:5
  text: "A father of the fatherless, and a defender of the widows, is God in his holy habitation."
- date: "01-29"
  reference: Matthew 5:14
  text: "You are the light of the world. A city located on a hill can’t be hidden."
- date: "01-30"
  reference: Isaiah 32:17
  text: "The work of righteousness will be peace, and the effect of righteousness, quietness and confidence forever."
- date: "01-31"
  reference: Psalm 147:3
  text: "He heals the broken in heart, and binds up their wounds."
- date: "02-01"
  reference: 1 John 1:5
  text: "This is the message which we have heard from him and announce to you, that God is light, and in him is no darkness at all."
- date: "02-02"
  reference: Job 42:5
  text: "I had heard of you by the hearing of the ear, but now my eye sees you."
- date: "02-03"
  reference: Colossians 1:17
  text: "He is before all things, and in him all things are held together."
- date: "02-04"
  reference: Psalm 23:6
  text: "Surely goodness and loving kindness shall follow me all the days of my life, and I will dwell in Yahweh’s house forever."
- date: "02-05"
  reference: Hebrews 13:2
  text: "Don’t forget to show hospitality to strangers, for in doing so, some have entertained angels without knowing it."
- date: "02-06"
  reference: Psalm 18:1
  text: "I love you, Yahweh, my strength."
- date: "02-07"
  reference: John 15:13
  text: "Greater love has no one than this, that someone lay down his life for his friends."
- date: "02-08"
  reference: 1 Peter 5:6-7
  text: "Humble yourselves therefore under the mighty hand of God, that he may exalt you in due time, casting all your worries on him, because he cares for you."
- date: "02-09"
  reference: Revelation 21:4
  text: "He will wipe away every tear from their eyes. Death will be no more; neither will there be mourning, nor crying, nor pain, any more. The first things have passed away."
- date: "02-10"
  reference: Psalm 96:1
  text: "Sing to Yahweh a new song! Sing to Yahweh, all the earth."
- date: "02-11"
  reference: Psalm 57:1
  text: "Be merciful to me, God, be merciful to me, for my soul takes refuge in you. Yes, in the shadow of your wings, I will take refuge, until disaster has passed."
- date: "02-12"
  reference: Philippians 4:5
  text: "Let your gentleness be known to all men. The Lord is at hand."
- date: "02-13"
  reference: Genesis 1:1
  text: "In the beginning, God created the heavens and the earth."
- date: "02-14"
  reference: 1 Corinthians 13:13
  text: "But now faith, hope, and love remain—these three. The greatest of these is love."
- date: "02-15"
  reference: Psalm 62:5
  text: "My soul, wait in silence for God alone, for my expectation is from him."
- date: "02-16"
  reference: Isaiah 44:22
  text: "I have blotted out, as a thick cloud, your transgressions, and, as a cloud, your sins. Return to me, for I have redeemed you."
- date: "02-17"
  reference: Psalm 145:16
  text: "You open your hand, and satisfy the desire of every living thing."
- date: "02-18"
  reference: 1 Samuel 2:2
  text: "There is no one as holy as Yahweh, for there is no one besides you, nor is there any rock like our God."
- date: "02-19"
  reference: Matthew 5:5
  text: "Blessed are the gentle, for they shall inherit the earth."
- date: "02-20"
  reference: Jeremiah 17:14
  text: "Heal me, O Yahweh, and I will be healed. Save me, and I will be saved; for you are my praise."
- date: "02-21"
  reference: Psalm 55:22
  text: "Cast your burden on Yahweh and he will sustain you. He will never allow the righteous to be moved."
- date: "02-22"
  reference: John 15:5
  text: "I am the vine. You are the branches. He who remains in me and I in him bears much fruit, for apart from me you can do nothing."
- date: "02-23"
  reference: Romans 12:15
  text: "Rejoice with those who rejoice. Weep with those who weep."
- date: "02-24"
  reference: Psalm 119:114
  text: "You are my hiding place and my shield. I hope in your word."
- date: "02-25"
  reference: Lamentations 3:26
  text: "It is good that a man should hope and quietly wait for the salvation of Yahweh."
- date: "02-26"
  reference: Proverbs 17:17
  text: "A friend loves at all times; and a brother is born for adversity."
- date: "02-27"
  reference: Psalm 67:1
  text: "May God be merciful to us, bless us, and cause his face to shine on us."
- date: "02-28"
  reference: Psalm 73:28
  text: "But it is good for me to come close to God. I have made the Lord Yahweh my refuge, that I may tell of all your works."
- date: "02-29"
  reference: Psalm 118:24
  text: "This is the day that Yahweh has made. We will rejoice and be glad in it!"
- date: "03-01"
  reference: 1 John 4:9
  text: "By this God’s love was revealed in us, that God has sent his one and only Son into the world that we might live through him."
- date: "03-02"
  reference: Galatians 5:1
  text: "Stand firm therefore in the liberty by which Christ has made us free, and don’t be entangled again with a yoke of bondage."
- date: "03-03"
  reference: Psalm 63:8
  text: "My soul stays close to you. Your right hand holds me up."
- date: "03-04"
  reference: Isaiah 33:2
  text: "Yahweh, be gracious to us. We have waited for you. Be our strength every morning, our salvation also in the time of trouble."
- date: "03-05"
  reference: Psalm 3:3
  text: "But you, Yahweh, are a shield around me, my glory, and the one who lifts up my head."
- date: "03-06"
  reference: John 10:27
  text: "My sheep hear my voice, and I know them, and they follow me."
- date: "03-07"
  reference: Psalm 62:1
  text: "My soul rests in God alone. My salvation is from him."
- date: "03-08"
  reference: Matthew 5:7
  text: "Blessed are the merciful, for they shall obtain mercy."
- date: "03-09"
  reference: Psalm 27:14
  text: "Wait for Yahweh. Be strong, and let your heart take courage. Yes, wait for Yahweh."
- date: "03-10"
  reference: Luke 6:37
  text: "Don’t judge, and you won’t be judged. Don’t condemn, and you won’t be condemned. Set free, and you will be set free."
- date: "03-11"
  reference: Psalm 139:9-10
  text: "If I take the wings of the dawn, and settle in the uttermost parts of the sea, even there your hand will lead me, and your right hand will hold me."
- date: "03-12"
  reference: Romans 8:1
  text: "There is therefore now no condemnation to those who are in Christ Jesus, who don’t walk according to the flesh, but according to the Spirit."
- date: "03-13"
  reference: Ecclesiastes 4:9
  text: "Two are better than one, because they have a good reward for their labor."
- date: "03-14"
  reference: Psalm 23:2-3
  text: "He makes me lie down in green pastures. He leads me beside still waters. He restores my soul. He guides me in the paths of righteousness for his name’s sake."
- date: "03-15"
  reference: Exodus 15:2
  text: "Yah is my strength and song. He has become my salvation. This is my God, and I will praise him; my father’s God, and I will exalt him."
- date: "03-16"
  reference: 2 Corinthians 3:17
  text: "Now the Lord is the Spirit and where the Spirit of the Lord is, there is liberty."
- date: "03-17"
  reference: Psalm 145:14
  text: "Yahweh upholds all who fall, and raises up all those who are bowed down."
- date: "03-18"
  reference: John 12:46
  text: "I have come as a light into the world, that whoever believes in me may not remain in the darkness."
- date: "03-19"
  reference: Isaiah 25:1
  text: "Yahweh, you are my God. I will exalt you! I will praise your name, for you have done wonderful things, things planned long ago, in complete faithfulness and truth."
- date: "03-20"
  reference: Song of Solomon 2:12
  text: "The flowers appear on the earth. The time of the singing has come, and the voice of the turtledove is heard in our land."
- date: "03-21"
  reference: Zechariah 9:9
  text: "Rejoice greatly, daughter of Zion! Shout, daughter of Jerusalem! Behold, your King comes to you! He is righteous, and having salvation; lowly, and riding on a donkey, even on a colt, the foal of a donkey."
- date: "03-22"
  reference: Psalm 63:1
  text: "God, you are my God. I will earnestly seek you. My soul thirsts for you. My flesh longs for you, in a dry and weary land, where there is no water."
- date: "03-23"
  reference: Revelation 3:20
  text: "Behold, I stand at the door and knock. If anyone hears my voice and opens the door, then I will come in to him, and will dine with him, and he with me."
- date: "03-24"
  reference: Psalm 145:9
  text: "Yahweh is good to all. His tender mercies are over all his works."
- date: "03-25"
  reference: Luke 1:37
  text: "For nothing spoken by God is impossible."
- date: "03-26"
  reference: Isaiah 53:5
  text: "But he was pierced for our transgressions. He was crushed for our iniquities. The punishment that brought our peace was on him; and by his wounds we are healed."
- date: "03-27"
  reference: 1 Peter 2:24
  text: "He himself bore our sins in his body on the tree, that we, having died to sins, might live to righteousness. You were healed by his wounds."
- date: "03-28"
  reference: John 11:25
  text: "Jesus said to her, “I am the resurrection and the life. He who believes in me will still live, even if he dies.”"
- date: "03-29"
  reference: Daniel 2:22
  text: "He reveals the deep and secret things. He knows what is in the darkness, and the light dwells with him."
- date: "03-30"
  reference: Proverbs 30:5
  text: "Every word of God is flawless. He is a shield to those who take refuge in him."
- date: "03-31"
  reference: Numbers 6:24-26
  text: "Yahweh bless you, and keep you. Yahweh make his face to shine on you, and be gracious to you. Yahweh lift up his face toward you, and give you peace."
- date: "04-01"
  reference: Psalm 103:8
  text: "Yahweh is merciful and gracious, slow to anger, and abundant in loving kindness."
- date: "04-02"
  reference: 1 John 4:10
  text: "In this is love, not that we loved God, but that he loved us, and sent his Son as the atoning sacrifice for our sins."
- date: "04-03"
  reference: 1 Corinthians 1:9
  text: "God is faithful, through whom you were called into the fellowship of his Son, Jesus Christ, our Lord."
- date: "04-04"
  reference: Matthew 5:9
  text: "Blessed are the peacemakers, for they shall be called children of God."
- date: "04-05"
  reference: Genesis 1:31
  text: "God saw everything that he had made, and, behold, it was very good. There was evening and there was morning, a sixth day."
- date: "04-06"
  reference: Psalm 33:22
  text: "Let your loving kindness be on us, Yahweh, since we have hoped in you."
- date: "04-07"
  reference: Psalm 116:7
  text: "Return to your rest, my soul, for Yahweh has dealt bountifully with you."
- date: "04-08"
  reference: John 6:35
  text: "Jesus said to them, “I am the bread of life. Whoever comes to me will not be hungry, and whoever believes in me will never be thirsty.”"
- date: "04-09"
  reference: Job 42:2
  text: "I know that you can do all things, and that no purpose of yours can be restrained."
- date: "04-10"
  reference: Psalm 113:3
  text: "From the rising of the sun to its going down, Yahweh’s name is to be praised."
- date: "04-11"
  reference: Isaiah 26:3
  text: "You will keep whoever’s mind is steadfast in perfect peace, because he trusts in you."
- date: "04-12"
  reference: Hebrews 4:16
  text: "Let’s therefore draw near with boldness to the throne of grace, that we may receive mercy and may find grace for help in time of need."
- date: "04-13"
  reference: Psalm 94:19
  text: "In the multitude of my thoughts within me, your comforts delight my soul."
- date: "04-14"
  reference: Romans 12:21
  text: "Don’t be overcome by evil, but overcome evil with good."
- date: "04-15"
  reference: Psalm 42:8
  text: "Yahweh will command his loving kindness in the daytime. In the night his song shall be with me: a prayer to the God of my life."
- date: "04-16"
  reference: Matthew 28:6
  text: "He is not here, for he has risen, just like he said. Come, see the place where the Lord was lying."
- date: "04-17"
  reference: Jeremiah 17:7
  text: "Blessed is the man who trusts in Yahweh, and whose confidence is in Yahweh."
- date: "04-18"
  reference: 2 Thessalonians 3:16
  text: "Now may the Lord of peace himself give you peace at all times in all ways. The Lord be with you all."
- date: "04-19"
  reference: Psalm 143:10
  text: "Teach me to do your will, for you are my God. Your Spirit is good. Lead me in the land of uprightness."
- date: "04-20"
  reference: James 5:13
  text: "Is any among you suffering? Let him pray. Is any cheerful? Let him sing praises."
- date: "04-21"
  reference: Philippians 4:19
  text: "My God will supply every need of yours according to his riches in glory in Christ Jesus."
- date: "04-22"
  reference: Psalm 18:2
  text: "Yahweh is my rock, my fortress, and my deliverer; my God, my rock, in whom I take refuge; my shield, and the horn of my salvation, my high tower."
- date: "04-23"
  reference: John 1:16
  text: "From his fullness we all received grace upon grace."
- date: "04-24"
  reference: Matthew 5:8
  text: "Blessed are the pure in heart, for they shall see God."
- date: "04-25"
  reference: Psalm 91:1
  text: "He who dwells in the secret place of the Most High will rest in the shadow of the Almighty."
- date: "04-26"
  reference: Colossians 3:17
  text: "Whatever you do, in word or in deed, do all in the name of the Lord Jesus, giving thanks to God the Father, through him."
- date: "04-27"
  reference: Isaiah 1:17
  text: "Learn to do well. Seek justice. Relieve the oppressed. Defend the fatherless. Plead for the widow."
- date: "04-28"
  reference: Psalm 29:11
  text: "Yahweh will give strength to his people. Yahweh will bless his people with peace."
- date: "04-29"
  reference: Psalm 5:3
  text: "Yahweh, in the morning you will hear my voice. In the morning I will lay my requests before you, and will watch expectantly."
- date: "04-30"
  reference: 1 John 4:19
  text: "We love him, because he first loved us."
- date: "05-01"
  reference: Proverbs 16:24
  text: "Pleasant words are a honeycomb, sweet to the soul, and health to the bones."
- date: "05-02"
  reference: 2 Samuel 22:31
  text: "As for God, his way is perfect. Yahweh’s word is tested. He is a shield to all those who take refuge in him."
- date: "05-03"
  reference: Psalm 3:5
  text: "I laid myself down and slept. I awakened; for Yahweh sustains me."
- date: "05-04"
  reference: Deuteronomy 32:4
  text: "The Rock: his work is perfect, for all his ways are just. A God of faithfulness who does no wrong, just and right is he."
- date: "05-05"
  reference: Psalm 46:1
  text: "God is our refuge and strength, a very present help in trouble."
- date: "05-06"
  reference: John 10:11
  text: "I am the good shepherd. The good shepherd lays down his life for the sheep."
- date: "05-07"
  reference: Galatians 5:25
  text: "If we live by the Spirit, let’s also walk by the Spirit."
- date: "05-08"
  reference: Romans 12:18
  text: "If it is possible, as much as it is up to you, be at peace with all men."
- date: "05-09"
  reference: Psalm 32:7
  text: "You are my hiding place. You will preserve me from trouble. You will surround me with songs of deliverance."
- date: "05-10"
  reference: Psalm 25:4
  text: "Show me your ways, Yahweh. Teach me your paths."
- date: "05-11"
  reference: John 8:12
  text: "Again, therefore, Jesus spoke to them, saying, “I am the light of the world. He who follows me will not walk in the darkness, but will have the light of life.”"
- date: "05-12"
  reference: Matthew 11:29
  text: "Take my yoke upon you, and learn from me, for I am gentle and humble in heart; and you will find rest for your souls."
- date: "05-13"
  reference: Isaiah 49:15
  text: "Can a woman forget her nursing child, that she should not have compassion on the son of her womb? Yes, these may forget, yet I will not forget you!"
- date: "05-14"
  reference: Psalm 43:3
  text: "Oh, send out your light and your truth. Let them lead me. Let them bring me to your holy hill, to your tents."
- date: "05-15"
  reference: Lamentations 3:57
  text: "You came near in the day that I called on you. You said, “Don’t be afraid.”"
- date: "05-16"
  reference: Psalm 86:5
  text: "For you, Lord, are good, and ready to forgive, abundant in loving kindness to all those who call on you."
- date: "05-17"
  reference: Psalm 31:7
  text: "I will be glad and rejoice in your loving kindness, for you have seen my affliction. You have known my soul in adversities."
- date: "05-18"
  reference: Genesis 1:27
  text: "God created man in his own image. In God’s image he created him; male and female he created them."
- date: "05-19"
  reference: Luke 12:32
  text: "Don’t be afraid, little flock, for it is your Father’s good pleasure to give you the Kingdom."
- date: "05-20"
  reference: Psalm 24:1
  text: "The earth is Yahweh’s, with its fullness; the world, and those who dwell in it."
- date: "05-21"
  reference: John 6:37
  text: "All those whom the Father gives me will come to me. He who comes to me I will in no way throw out."
- date: "05-22"
  reference: Ephesians 4:32
  text: "And be kind to one another, tender hearted, forgiving each other, just as God also in Christ forgave you."
- date: "05-23"
  reference: Psalm 119:18
  text: "Open my eyes, that I may see wondrous things out of your law."
- date: "05-24"
  reference: 1 Timothy 1:15
  text: "The saying is faithful and worthy of all acceptance, that Christ Jesus came into the world to save sinners, of whom I am chief."
- date: "05-25"
  reference: 2 Corinthians 9:7
  text: "Let each man give according as he has determined in his heart, not grudgingly or under compulsion, for God loves a cheerful giver."
- date: "05-26"
  reference: Psalm 51:10
  text: "Create in me a clean heart, O God. Renew a right spirit within me."
- date: "05-27"
  reference: Psalm 40:1
  text: "I waited patiently for Yahweh. He turned to me, and heard my cry."
- date: "05-28"
  reference: 1 John 5:14
  text: "This is the boldness which we have toward him, that if we ask anything according to his will, he listens to us."
- date: "05-29"
  reference: Hosea 6:3
  text: "Let’s acknowledge Yahweh. Let’s press on to know Yahweh. As surely as the sun rises, Yahweh will appear. He will come to us like the rain, like the spring rain that waters the earth."
- date: "05-30"
  reference: Isaiah 53:6
  text: "All we like sheep have gone astray. Everyone has turned to his own way; and Yahweh has laid on him the iniquity of us all."
- date: "05-31"
  reference: Psalm 86:15
  text: "But you, Lord, are a merciful and gracious God, slow to anger, and abundant in loving kindness and truth."
- date: "06-01"
  reference: Psalm 28:7
  text: "Yahweh is my strength and my shield. My heart has trusted in him, and I am helped. Therefore my heart greatly rejoices. With my song I will thank him."
- date: "06-02"
  reference: Romans 13:10
  text: "Love doesn’t harm a neighbor. Love therefore is the fulfillment of the law."
- date: "06-03"
  reference: Matthew 5:6
  text: "Blessed are those who hunger and thirst after righteousness, for they shall be filled."
- date: "06-04"
  reference: 2 Timothy 1:7
  text: "For God didn’t give us a spirit of fear, but of power, love, and self-control."
- date: "06-05"
  reference: Proverbs 18:10
  text: "Yahweh’s name is a strong tower: the righteous run to him, and are safe."
- date: "06-06"
  reference: Psalm 61:2
  text: "From the end of the earth, I will call to you when my heart is overwhelmed. Lead me to the rock that is higher than I."
- date: "06-07"
  reference: John 10:10
  text: "The thief only comes to steal, kill, and destroy. I came that they may have life, and may have it abundantly."
- date: "06-08"
  reference: Psalm 20:7
  text: "Some trust in chariots, and some in horses, but we trust in the name of Yahweh our God."
- date: "06-09"
  reference: Jeremiah 33:3
  text: "Call to me, and I will answer you, and will show you great and difficult things, which you don’t know."
- date: "06-10"
  reference: Joshua 21:45
  text: "Nothing failed of any good thing which Yahweh had spoken to the house of Israel. All came to pass."
- date: "06-11"
  reference: Psalm 31:24
  text: "Be strong, and let your heart take courage, all you who hope in Yahweh."
- date: "06-12"
  reference: Job 37:5
  text: "God thunders marvelously with his voice. He does great things, which we can’t comprehend."
- date: "06-13"
  reference: Psalm 4:8
  text: "In peace I will both lay myself down and sleep, for you, Yahweh alone, make me live in safety."
- date: "06-14"
  reference: Hebrews 13:5
  text: "Be free from the love of money, content with such things as you have, for he has said, “I will in no way leave you, neither will I in any way forsake you.”"
- date: "06-15"
  reference: Psalm 66:20
  text: "Blessed be God, who has not turned away my prayer, nor his loving kindness from me."
- date: "06-16"
  reference: Isaiah 40:29
  text: "He gives power to the weak. He increases the strength of him who has no might."
- date: "06-17"
  reference: Psalm 34:8
  text: "Oh taste and see that Yahweh is good. Blessed is the man who takes refuge in him."
- date: "06-18"
  reference: John 13:34
  text: "A new commandment I give to you, that you love one another. Just as I have loved you, you also love one another."
- date: "06-19"
  reference: 1 Corinthians 16:14
  text: "Let all that you do be done in love."
- date: "06-20"
  reference: Psalm 121:1-2
  text: "I will lift up my eyes to the hills. Where does my help come from? My help comes from Yahweh, who made heaven and earth."
- date: "06-21"
  reference: Matthew 7:7
  text: "Ask, and it will be given you. Seek, and you will find. Knock, and it will be opened for you."
- date: "06-22"
  reference: Philippians 3:14
  text: "I press on toward the goal for the prize of the high calling of God in Christ Jesus."
- date: "06-23"
  reference: Psalm 103:13
  text: "Like a father has compassion on his children, so Yahweh has compassion on those who fear him."
- date: "06-24"
  reference: Romans 12:2
  text: "Don’t be conformed to this world, but be transformed by the renewing of your mind, so that you may prove what is the good, well-pleasing, and perfect will of God."
- date: "06-25"
  reference: Psalm 139:5
  text: "You hem me in behind and before. You laid your hand on me."
- date: "06-26"
  reference: Revelation 22:13
  text: "I am the Alpha and the Omega, the First and the Last, the Beginning and the End."
- date: "06-27"
  reference: 1 John 3:18
  text: "My little children, let’s not love in word only, or with the tongue only, but in deed and truth."
- date: "06-28"
  reference: Psalm 37:3
  text: "Trust in Yahweh, and do good. Dwell in the land, and enjoy safe pasture."
- date: "06-29"
  reference: Psalm 19:14
  text: "Let the words of my mouth and the meditation of my heart be acceptable in your sight, Yahweh, my rock, and my redeemer."
- date: "06-30"
  reference: John 15:11
  text: "I have spoken these things to you, that my joy may remain in you, and that your joy may be made full."
- date: "07-01"
  reference: Genesis 28:16
  text: "Jacob awakened out of his sleep, and he said, “Surely Yahweh is in this place, and I didn’t know it.”"
- date: "07-02"
  reference: Isaiah 46:4
  text: "Even to old age I am he, and even to gray hairs I will carry you. I have made, and I will bear. Yes, I will carry, and will deliver."
- date: "07-03"
  reference: Proverbs 16:9
  text: "A man’s heart plans his course, but Yahweh directs his steps."
- date: "07-04"
  reference: Ecclesiastes 4:6
  text: "Better is a handful, with quietness, than two handfuls with labor and chasing after wind."
- date: "07-05"
  reference: Psalm 27:13
  text: "I am still confident of this: I will see the goodness of Yahweh in the land of the living."
- date: "07-06"
  reference: Exodus 15:11
  text: "Who is like you, Yahweh, among the gods? Who is like you, glorious in holiness, fearful in praises, doing wonders?"
- date: "07-07"
  reference: James 3:18
  text: "Now the fruit of righteousness is sown in peace by those who make peace."
- date: "07-08"
  reference: Psalm 36:7
  text: "How precious is your loving kindness, God! The children of men take refuge under the shadow of your wings."
- date: "07-09"
  reference: Galatians 6:2
  text: "Bear one another’s burdens, and so fulfill the law of Christ."
- date: "07-10"
  reference: Matthew 18:20
  text: "For where two or three are gathered together in my name, there I am in the middle of them."
- date: "07-11"
  reference: Psalm 32:8
  text: "I will instruct you and teach you in the way which you shall go. I will counsel you with my eye on you."
- date: "07-12"
  reference: Colossians 3:2
  text: "Set your mind on the things that are above, not on the things that are on the earth."
- date: "07-13"
  reference: Psalm 9:10
  text: "Those who know your name will put their trust in you, for you, Yahweh, have not forsaken those who seek you."
- date: "07-14"
  reference: 1 Chronicles 16:11
  text: "Seek Yahweh and his strength. Seek his face forever more."
- date: "07-15"
  reference: Psalm 19:1
  text: "The heavens declare the glory of God. The expanse shows his handiwork."
- date: "07-16"
  reference: John 15:9
  text: "Even as the Father has loved me, I also have loved you. Remain in my love."
- date: "07-17"
  reference: 1 Peter 4:10
  text: "As each has received a gift, employ it in serving one another, as good managers of the grace of God in its various forms."
- date: "07-18"
  reference: Isaiah 25:8
  text: "He has swallowed up death forever! The Lord Yahweh will wipe away tears from off all faces. He will take the reproach of his people away from off all the earth, for Yahweh has spoken it."
- date: "07-19"
  reference: Romans 11:33
  text: "Oh the depth of the riches both of the wisdom and the knowledge of God! How unsearchable are his judgments, and his ways past tracing out!"
- date: "07-20"
  reference: Psalm 145:18
  text: "Yahweh is near to all those who call on him, to all who call on him in truth."
- date: "07-21"
  reference: Luke 1:50
  text: "His mercy is for generations of generations on those who fear him."
- date: "07-22"
  reference: Jude 1:21
  text: "Keep yourselves in God’s love, looking for the mercy of our Lord Jesus Christ to eternal life."
- date: "07-23"
  reference: Psalm 139:23-24
  text: "Search me, God, and know my heart. Try me, and know my thoughts. See if there is any wicked way in me, and lead me in the everlasting way."
- date: "07-24"
  reference: Nahum 1:7
  text: "Yahweh is good, a stronghold in the day of trouble; and he knows those who take refuge in him."
- date: "07-25"
  reference: Psalm 42:11
  text: "Why are you in despair, my soul? Why are you disturbed within me? Hope in God! For I shall still praise him, the saving help of my countenance, and my God."
- date: "07-26"
  reference: 1 Peter 4:8
  text: "And above all things be earnest in your love among yourselves, for love covers a multitude of sins."
- date: "07-27"
  reference: Psalm 73:24
  text: "You will guide me with your counsel, and afterward receive me to glory."
- date: "07-28"
  reference: Psalm 68:19
  text: "Blessed be the Lord, who daily bears our burdens, even the God who is our salvation."
- date: "07-29"
  reference: Matthew 6:9-10
  text: "Pray like this: ‘Our Father in heaven, may your name be kept holy. Let your Kingdom come. Let your will be done on earth as it is in heaven.’"
- date: "07-30"
  reference: Jeremiah 31:3
  text: "Yahweh appeared of old to me, saying, “Yes, I have loved you with an everlasting love. Therefore I have drawn you with loving kindness.”"
- date: "07-31"
  reference: Psalm 33:20
  text: "Our soul has waited for Yahweh. He is our help and our shield."
- date: "08-01"
  reference: John 16:33
  text: "I have told you these things, that in me you may have peace. In the world you have trouble; but cheer up! I have overcome the world."
- date: "08-02"
  reference: 2 Peter 3:9
  text: "The Lord is not slow concerning his promise, as some count slowness; but he is patient with us, not wishing that anyone should perish, but that all should come to repentance."
- date: "08-03"
  reference: Psalm 103:1
  text: "Praise Yahweh, my soul! All that is within me, praise his holy name!"
- date: "08-04"
  reference: Lamentations 3:24
  text: "“Yahweh is my portion,” says my soul. “Therefore I will hope in him.”"
- date: "08-05"
  reference: Proverbs 4:23
  text: "Keep your heart with all diligence, for out of it is the wellspring of life."
- date: "08-06"
  reference: Isaiah 12:2
  text: "Behold, God is my salvation. I will trust, and will not be afraid; for Yah, Yahweh, is my strength and song; and he has become my salvation."
- date: "08-07"
  reference: Psalm 63:3
  text: "Because your loving kindness is better than life, my lips shall praise you."
- date: "08-08"
  reference: Psalm 36:5
  text: "Your loving kindness, Yahweh, is in the heavens. Your faithfulness reaches to the skies."
- date: "08-09"
  reference: Revelation 1:8
  text: "“I am the Alpha and the Omega,” says the Lord God, “who is and who was and who is to come, the Almighty.”"
- date: "08-10"
  reference: Psalm 34:18
  text: "Yahweh is near to those who have a broken heart, and saves those who have a crushed spirit."
- date: "08-11"
  reference: Job 33:4
  text: "The Spirit of God has made me, and the breath of the Almighty gives me life."
- date: "08-12"
  reference: Romans 15:13
  text: "Now may the God of hope fill you with all joy and peace in believing, that you may abound in hope, in the power of the Holy Spirit."
- date: "08-13"
  reference: Psalm 131:2
  text: "Surely I have stilled and quieted my soul, like a weaned child with his mother, like a weaned child is my soul within me."
- date: "08-14"
  reference: John 14:6
  text: "Jesus said to him, “I am the way, the truth, and the life. No one comes to the Father, except through me.”"
- date: "08-15"
  reference: Genesis 28:15
  text: "Behold, I am with you, and will keep you, wherever you go, and will bring you again into this land. For I will not leave you, until I have done that which I have spoken of to you."
- date: "08-16"
  reference: Hebrews 11:1
  text: "Now faith is assurance of things hoped for, proof of things not seen."
- date: "08-17"
  reference: Psalm 27:1
  text: "Yahweh is my light and my salvation. Whom shall I fear? Yahweh is the strength of my life. Of whom shall I be afraid?"
- date: "08-18"
  reference: Jonah 2:7
  text: "When my soul fainted within me, I remembered Yahweh. My prayer came in to you, into your holy temple."
- date: "08-19"
  reference: Psalm 48:14
  text: "For this God is our God forever and ever. He will be our guide even to death."
- date: "08-20"
  reference: Matthew 6:11
  text: "Give us today our daily bread."
- date: "08-21"
  reference: Psalm 143:8
  text: "Cause me to hear your loving kindness in the morning, for I trust in you. Cause me to know the way in which I should walk, for I lift up my soul to you."
- date: "08-22"
  reference: Isaiah 55:6
  text: "Seek Yahweh while he may be found. Call on him while he is near."
- date: "08-23"
  reference: Psalm 104:24
  text: "Yahweh, how many are your works! In wisdom, you have made them all. The earth is full of your riches."
- date: "08-24"
  reference: 1 John 4:7
  text: "Beloved, let’s love one another, for love is of God; and everyone who loves has been born of God, and knows God."
- date: "08-25"
  reference: Philippians 4:13
  text: "I can do all things through Christ, who strengthens me."
- date: "08-26"
  reference: Psalm 98:4
  text: "Make a joyful noise to Yahweh, all the earth! Burst out and sing for joy, yes, sing praises!"
- date: "08-27"
  reference: Psalm 38:9
  text: "Lord, all my desire is before you. My groaning is not hidden from you."
- date: "08-28"
  reference: John 4:24
  text: "God is spirit, and those who worship him must worship in spirit and truth."
- date: "08-29"
  reference: Ezekiel 36:26
  text: "I will also give you a new heart, and I will put a new spirit within you. I will take away the stony heart out of your flesh, and I will give you a heart of flesh."
- date: "08-30"
  reference: Psalm 150:6
  text: "Let everything that has breath praise Yah! Praise Yah!"
- date: "08-31"
  reference: Psalm 42:1
  text: "As the deer pants for the water brooks, so my soul pants after you, God."
- date: "09-01"
  reference: Proverbs 19:21
  text: "There are many plans in a man’s heart, but Yahweh’s counsel will prevail."
- date: "09-02"
  reference: Romans 5:8
  text: "But God commends his own love toward us, in that while we were yet sinners, Christ died for us."
- date: "09-03"
  reference: Psalm 95:6-7
  text: "Oh come, let’s worship and bow down. Let’s kneel before Yahweh, our Maker, for he is our God. We are the people of his pasture, and the sheep in his care. Today, oh that you would hear his voice!"
- date: "09-04"
  reference: Isaiah 42:3
  text: "He won’t break a bruised reed. He won’t quench a dimly burning wick. He will faithfully bring justice."
- date: "09-05"
  reference: 1 Corinthians 3:16
  text: "Don’t you know that you are a temple of God, and that God’s Spirit lives in you?"
- date: "09-06"
  reference: Matthew 6:26
  text: "See the birds of the sky, that they don’t sow, neither do they reap, nor gather into barns. Your heavenly Father feeds them. Aren’t you of much more value than they?"
- date: "09-07"
  reference: Psalm 16:8
  text: "I have set Yahweh always before me. Because he is at my right hand, I shall not be moved."
- date: "09-08"
  reference: Galatians 5:22-23
  text: "But the fruit of the Spirit is love, joy, peace, patience, kindness, goodness, faith, gentleness, and self-control. Against such things there is no law."
- date: "09-09"
  reference: Psalm 103:12
  text: "As far as the east is from the west, so far has he removed our transgressions from us."
- date: "09-10"
  reference: John 14:1
  text: "Don’t let your heart be troubled. Believe in God. Believe also in me."
- date: "09-11"
  reference: Psalm 90:17
  text: "Let the favor of the Lord our God be on us. Establish the work of our hands for us. Yes, establish the work of our hands."
- date: "09-12"
  reference: Joel 2:13
  text: "Tear your heart, and not your garments, and turn to Yahweh, your God; for he is gracious and merciful, slow to anger, and abundant in loving kindness, and relents from sending calamity."
- date: "09-13"
  reference: Psalm 147:4
  text: "He counts the number of the stars. He calls them all by their names."
- date: "09-14"
  reference: Psalm 51:12
  text: "Restore to me the joy of your salvation. Uphold me with a willing spirit."
- date: "09-15"
  reference: 1 John 3:16
  text: "By this we know love, because he laid down his life for us. And we ought to lay down our lives for the brothers."
- date: "09-16"
  reference: Jeremiah 32:17
  text: "Ah Lord Yahweh! Behold, you have made the heavens and the earth by your great power and by your outstretched arm. There is nothing too hard for you."
- date: "09-17"
  reference: 2 Thessalonians 3:5
  text: "May the Lord direct your hearts into God’s love, and into the perseverance of Christ."
- date: "09-18"
  reference: Luke 6:31
  text: "As you would like people to do to you, do exactly so to them."
- date: "09-19"
  reference: Psalm 56:3
  text: "When I am afraid, I will put my trust in you."
- date: "09-20"
  reference: Isaiah 43:2
  text: "When you pass through the waters, I will be with you, and through the rivers, they will not overflow you. When you walk through the fire, you will not be burned, and flame will not scorch you."
- date: "09-21"
  reference: Revelation 22:21
  text: "The grace of the Lord Jesus Christ be with all the saints. Amen."
- date: "09-22"
  reference: Genesis 8:22
  text: "While the earth remains, seed time and harvest, and cold and heat, and summer and winter, and day and night will not cease."
- date: "09-23"
  reference: James 4:10
  text: "Humble yourselves in the sight of the Lord, and he will exalt you."
- date: "09-24"
  reference: Psalm 34:14
  text: "Depart from evil, and do good. Seek peace, and pursue it."
- date: "09-25"
  reference: John 8:32
  text: "You will know the truth, and the truth will make you free."
- date: "09-26"
  reference: Matthew 24:35
  text: "Heaven and earth will pass away, but my words will not pass away."
- date: "09-27"
  reference: 2 Corinthians 12:9
  text: "He has said to me, “My grace is sufficient for you, for my power is made perfect in weakness.” Most gladly therefore I will rather glory in my weaknesses, that the power of Christ may rest on me."
- date: "09-28"
  reference: Psalm 54:4
  text: "Behold, God is my helper. The Lord is the one who sustains my soul."
- date: "09-29"
  reference: Colossians 3:16
  text: "Let the word of Christ dwell in you richly; in all wisdom teaching and admonishing one another with psalms, hymns, and spiritual songs, singing with grace in your heart to the Lord."
- date: "09-30"
  reference: Romans 8:32
  text: "He who didn’t spare his own Son, but delivered him up for us all, how would he not also with him freely give us all things?"
- date: "10-01"
  reference: Genesis 9:13
  text: "I set my rainbow in the cloud, and it will be a sign of a covenant between me and the earth."
- date: "10-02"
  reference: Psalm 16:11
  text: "You will show me the path of life. In your presence is fullness of joy. In your right hand there are pleasures forever more."
- date: "10-03"
  reference: Psalm 116:1
  text: "I love Yahweh, because he listens to my voice, and my cries for mercy."
- date: "10-04"
  reference: Proverbs 15:1
  text: "A gentle answer turns away wrath, but a harsh word stirs up anger."
- date: "10-05"
  reference: 2 Samuel 22:33
  text: "God is my strong fortress. He makes my way perfect."
- date: "10-06"
  reference: Psalm 86:11
  text: "Teach me your way, Yahweh. I will walk in your truth. Make my heart undivided to fear your name."
- date: "10-07"
  reference: Isaiah 64:8
  text: "But now, Yahweh, you are our Father. We are the clay and you our potter. We all are the work of your hand."
- date: "10-08"
  reference: Psalm 90:2
  text: "Before the mountains were born, before you had formed the earth and the world, even from everlasting to everlasting, you are God."
- date: "10-09"
  reference: John 13:35
  text: "By this everyone will know that you are my disciples, if you have love for one another."
- date: "10-10"
  reference: Psalm 89:1
  text: "I will sing of the loving kindness of Yahweh forever. With my mouth, I will make known your faithfulness to all generations."
- date: "10-11"
  reference: Job 19:25
  text: "But as for me, I know that my Redeemer lives. In the end, he will stand upon the earth."
- date: "10-12"
  reference: Psalm 34:1
  text: "I will bless Yahweh at all times. His praise will always be in my mouth."
- date: "10-13"
  reference: Ecclesiastes 3:11
  text: "He has made everything beautiful in its time. He has also set eternity in their hearts, yet so that man can’t find out the work that God has done from the beginning even to the end."
- date: "10-14"
  reference: Matthew 5:3
  text: "Blessed are the poor in spirit, for theirs is the Kingdom of Heaven."
- date: "10-15"
  reference: Exodus 14:14
  text: "Yahweh will fight for you, and you shall be still."
- date: "10-16"
  reference: Hebrews 13:8
  text: "Jesus Christ is the same yesterday, today, and forever."
- date: "10-17"
  reference: Psalm 119:76
  text: "Please let your loving kindness be for my comfort, according to your word to your servant."
- date: "10-18"
  reference: 1 John 1:9
  text: "If we confess our sins, he is faithful and righteous to forgive us the sins, and to cleanse us from all unrighteousness."
- date: "10-19"
  reference: Lamentations 3:25
  text: "Yahweh is good to those who wait for him, to the soul who seeks him."
- date: "10-20"
  reference: Mark 10:15
  text: "Most certainly I tell you, whoever will not receive God’s Kingdom like a little child, he will in no way enter into it."
- date: "10-21"
  reference: Psalm 138:8
  text: "Yahweh will fulfill that which concerns me. Your loving kindness, Yahweh, endures forever. Don’t forsake the works of your own hands."
- date: "10-22"
  reference: Romans 8:28
  text: "We know that all things work together for good for those who love God, for those who are called according to his purpose."
- date: "10-23"
  reference: Psalm 34:4
  text: "I sought Yahweh, and he answered me, and delivered me from all my fears."
- date: "10-24"
  reference: John 15:15
  text: "No longer do I call you servants, for the servant doesn’t know what his lord does. But I have called you friends, for everything that I heard from my Father, I have made known to you."
- date: "10-25"
  reference: Ephesians 5:2
  text: "Walk in love, even as Christ also loved us and gave himself up for us, an offering and a sacrifice to God for a sweet-smelling fragrance."
- date: "10-26"
  reference: Isaiah 40:8
  text: "The grass withers, the flower fades; but the word of our God stands forever."
- date: "10-27"
  reference: Philippians 4:7
  text: "And the peace of God, which surpasses all understanding, will guard your hearts and your thoughts in Christ Jesus."
- date: "10-28"
  reference: Psalm 90:14
  text: "Satisfy us in the morning with your loving kindness, that we may rejoice and be glad all our days."
- date: "10-29"
  reference: 1 Timothy 1:17
  text: "Now to the King eternal, immortal, invisible, to God who alone is wise, be honor and glory forever and ever. Amen."
- date: "10-30"
  reference: Amos 5:24
  text: "But let justice roll on like rivers, and righteousness like a mighty stream."
- date: "10-31"
  reference: Psalm 23:4
  text: "Even though I walk through the valley of the shadow of death, I will fear no evil, for you are with me. Your rod and your staff, they comfort me."
- date: "11-01"
  reference: Psalm 126:5
  text: "Those who sow in tears will reap in joy."
- date: "11-02"
  reference: Psalm 145:3
  text: "Great is Yahweh, and greatly to be praised! His greatness is unsearchable."
- date: "11-03"
  reference: Matthew 5:4
  text: "Blessed are those who mourn, for they shall be comforted."
- date: "11-04"
  reference: 2 Timothy 2:13
  text: "If we are faithless, he remains faithful; for he can’t deny himself."
- date: "11-05"
  reference: Proverbs 12:25
  text: "Anxiety in a man’s heart weighs it down, but a kind word makes it glad."
- date: "11-06"
  reference: Psalm 85:10
  text: "Mercy and truth meet together. Righteousness and peace have kissed each other."
- date: "11-07"
  reference: John 3:16
  text: "For God so loved the world, that he gave his one and only Son, that whoever believes in him should not perish, but have eternal life."
- date: "11-08"
  reference: Revelation 21:5
  text: "He who sits on the throne said, “Behold, I am making all things new.” He said, “Write, for these words of God are faithful and true.”"
- date: "11-09"
  reference: Psalm 133:1
  text: "See how good and how pleasant it is for brothers to live together in unity!"
- date: "11-10"
  reference: Isaiah 40:11
  text: "He will feed his flock like a shepherd. He will gather the lambs in his arm, and carry them in his bosom. He will gently lead those who have their young."
- date: "11-11"
  reference: Galatians 6:9
  text: "Let’s not be weary in doing good, for we will reap in due season, if we don’t give up."
- date: "11-12"
  reference: Jeremiah 29:13
  text: "You shall seek me, and find me, when you search for me with all your heart."
- date: "11-13"
  reference: Joshua 1:9
  text: "Haven’t I commanded you? Be strong and courageous. Don’t be afraid. Don’t be dismayed, for Yahweh your God is with you wherever you go."
- date: "11-14"
  reference: Psalm 27:8
  text: "When you said, “Seek my face,” my heart said to you, “I will seek your face, Yahweh.”"
- date: "11-15"
  reference: Genesis 1:3
  text: "God said, “Let there be light,” and there was light."
- date: "11-16"
  reference: Psalm 8:1
  text: "Yahweh, our Lord, how majestic is your name in all the earth! You have set your glory above the heavens!"
- date: "11-17"
  reference: 1 John 4:16
  text: "We know and have believed the love which God has for us. God is love, and he who remains in love remains in God, and God remains in him."
- date: "11-18"
  reference: Romans 8:31
  text: "What then shall we say about these things? If God is for us, who can be against us?"
- date: "11-19"
  reference: Psalm 39:7
  text: "Now, Lord, what do I wait for? My hope is in you."
- date: "11-20"
  reference: Psalm 139:14
  text: "I will give thanks to you, for I am fearfully and wonderfully made. Your works are wonderful. My soul knows that very well."
- date: "11-21"
  reference: John 14:18
  text: "I will not leave you orphans. I will come to you."
- date: "11-22"
  reference: Psalm 9:1
  text: "I will give thanks to Yahweh with my whole heart. I will tell of all your marvelous works."
- date: "11-23"
  reference: Psalm 100:4
  text: "Enter into his gates with thanksgiving, and into his courts with praise. Give thanks to him, and bless his name."
- date: "11-24"
  reference: 1 Thessalonians 5:16-18
  text: "Always rejoice. Pray without ceasing. In everything give thanks, for this is the will of God in Christ Jesus toward you."
- date: "11-25"
  reference: Psalm 107:1
  text: "Give thanks to Yahweh, for he is good, for his loving kindness endures forever."
- date: "11-26"
  reference: James 1:17
  text: "Every good gift and every perfect gift is from above, coming down from the Father of lights, with whom can be no variation, nor turning shadow."
- date: "11-27"
  reference: Luke 19:10
  text: "For the Son of Man came to seek and to save that which was lost."
- date: "11-28"
  reference: 1 Corinthians 16:13
  text: "Watch! Stand firm in the faith! Be courageous! Be strong!"
- date: "11-29"
  reference: Psalm 62:8
  text: "Trust in him at all times, you people. Pour out your heart before him. God is a refuge for us."
- date: "11-30"
  reference: Matthew 6:33
  text: "But seek first God’s Kingdom, and his righteousness; and all these things will be given to you as well."
- date: "12-01"
  reference: Isaiah 40:1
  text: "“Comfort, comfort my people,” says your God."
- date: "12-02"
  reference: Romans 13:12
  text: "The night is far gone, and the day is near. Let’s therefore throw off the deeds of darkness, and let’s put on the armor of light."
- date: "12-03"
  reference: Psalm 130:5
  text: "I wait for Yahweh. My soul waits. I hope in his word."
- date: "12-04"
  reference: Isaiah 40:3
  text: "The voice of one who calls out, “Prepare the way of Yahweh in the wilderness! Make a level highway in the desert for our God.”"
- date: "12-05"
  reference: James 5:8
  text: "You also be patient. Establish your hearts, for the coming of the Lord is at hand."
- date: "12-06"
  reference: Isaiah 11:1
  text: "A shoot will come out of the stock of Jesse, and a branch out of his roots will bear fruit."
- date: "12-07"
  reference: Micah 7:7
  text: "But as for me, I will look to Yahweh. I will wait for the God of my salvation. My God will hear me."
- date: "12-08"
  reference: Isaiah 35:1
  text: "The wilderness and the dry land will be glad. The desert will rejoice and blossom like a rose."
- date: "12-09"
  reference: Revelation 22:20
  text: "He who testifies these things says, “Yes, I come quickly.” Amen! Yes, come, Lord Jesus."
- date: "12-10"
  reference: Isaiah 40:5
  text: "Yahweh’s glory shall be revealed, and all flesh shall see it together; for the mouth of Yahweh has spoken it."
- date: "12-11"
  reference: John 1:9
  text: "The true light that enlightens everyone was coming into the world."
- date: "12-12"
  reference: Isaiah 12:6
  text: "Cry aloud and shout, you inhabitant of Zion; for the Holy One of Israel is great among you!"
- date: "12-13"
  reference: Philippians 4:4
  text: "Rejoice in the Lord always! Again I will say, “Rejoice!”"
- date: "12-14"
  reference: Zephaniah 3:17
  text: "Yahweh, your God, is among you, a mighty one who will save. He will rejoice over you with joy. He will calm you in his love. He will rejoice over you with singing."
- date: "12-15"
  reference: Isaiah 9:2
  text: "The people who walked in darkness have seen a great light. The light has shined on those who lived in the land of the shadow of death."
- date: "12-16"
  reference: John 1:1
  text: "In the beginning was the Word, and the Word was with God, and the Word was God."
- date: "12-17"
  reference: John 1:4
  text: "In him was life, and the life was the light of men."
- date: "12-18"
  reference: Luke 1:46-48
  text: "Mary said, “My soul magnifies the Lord. My spirit has rejoiced in God my Savior, for he has looked at the humble state of his servant. For behold, from now on, all generations will call me blessed.”"
- date: "12-19"
  reference: Matthew 1:21
  text: "She shall give birth to a son. You shall name him Jesus, for it is he who shall save his people from their sins."
- date: "12-20"
  reference: Matthew 1:23
  text: "“Behold, the virgin shall be with child, and shall give birth to a son. They shall call his name Immanuel;” which is, being interpreted, “God with us.”"
- date: "12-21"
  reference: John 1:5
  text: "The light shines in the darkness, and the darkness hasn’t overcome it."
- date: "12-22"
  reference: Isaiah 9:6
  text: "For a child is born to us. A son is given to us; and the government will be on his shoulders. His name will be called Wonderful Counselor, Mighty God, Everlasting Father, Prince of Peace."
- date: "12-23"
  reference: Luke 2:7
  text: "She gave birth to her firstborn son. She wrapped him in bands of cloth, and laid him in a feeding trough, because there was no room for them in the inn."
- date: "12-24"
  reference: Luke 2:10
  text: "The angel said to them, “Don’t be afraid, for behold, I bring you good news of great joy which will be to all the people.”"
- date: "12-25"
  reference: Luke 2:11
  text: "For there is born to you today, in David’s city, a Savior, who is Christ the Lord."
- date: "12-26"
  reference: Luke 2:14
  text: "Glory to God in the highest, on earth peace, good will toward men."
- date: "12-27"
  reference: Luke 2:19
  text: "But Mary kept all these sayings, pondering them in her heart."
- date: "12-28"
  reference: Luke 2:20
  text: "The shepherds returned, glorifying and praising God for all the things that they had heard and seen, just as it was told them."
- date: "12-29"
  reference: John 1:14
  text: "The Word became flesh, and lived among us. We saw his glory, such glory as of the one and only Son of the Father, full of grace and truth."
- date: "12-30"
  reference: Psalm 65:11
  text: "You crown the year with your bounty. Your carts overflow with abundance."
- date: "12-31"
  reference: Psalm 121:8
  text: "Yahweh will keep your going out and your coming in, from this time forward, and forever more."
