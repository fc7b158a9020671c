# Prints the median pitch between two moments, in semitones.
form Pitch
  text source
  real floor
  real ceiling
  real start
  real finish
endform

Read from file: source$
To Pitch: 0.005, floor, ceiling
semitones = Get quantile: start, finish, 0.5, "semitones re 100 Hz"
writeInfoLine: semitones
