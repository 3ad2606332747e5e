# Respellings for the synthetic voice, as `written: spoken`. Captions keep the written form.
# A key matches whole words in any case. Use a phrase where the sound depends on the context.
Yahweh: Yahway
psalm: som
psalms: sahms
close your: cloze your
separate us: sepperate us
scorch: scortch
sow: sew
tiredness: tired ness
