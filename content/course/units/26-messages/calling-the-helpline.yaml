title: Calling the helpline
situation: Pass on what someone said, move an appointment, get your phone working and keep up with the family chat.
steps:
  - words: [hariacha-liniia, tsilodobovo, router, instruktsiia, vmykaty, vymykaty, poiasniuvaty, pereviriaty, sluzhba, spetsialist]
