title: Driving with vasyl
situation: Driving with vasyl.
steps:
  - words: [zapravka, stoianka, pryparkuvaty, proikhaty, vodiiski-prava, politseiskyi, harazh, mapa, benzyn, nebezpechnyi]
