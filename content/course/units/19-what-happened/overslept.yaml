title: overslept
situation: To come.
steps:
  - words: [prokynutysia, vstaty, budylnyk, liahty, prospaty, zasnuty, odiahnutysia, vmytysia, pobihty, bihty]
