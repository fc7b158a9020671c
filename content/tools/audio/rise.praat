# Gives a statement the tune of a yes-or-no question, and saves it as `target`.
form Rise
  text source
  text target
  real floor
  real ceiling
  real vowel_start
  real vowel_end
  integer is_last_vowel
  real over_sentence
  real over_statement
endform

sound = Read from file: source$
duration = Get total duration
pitch = To Pitch: 0.005, floor, ceiling
median = Get quantile: 0, 0, 0.5, "Hertz"
selectObject: sound, pitch
manipulation = To Manipulation
tier = Extract pitch tier

length = vowel_end - vowel_start
stated = Get value at time: vowel_start + length / 2
peak = max (median * 2 ^ (over_sentence / 12), stated * 2 ^ (over_statement / 12))

# The other words give up their accents: half of each before the peak, and all after it.
Formula: "if x < vowel_start then sqrt (self * median) else min (self, median) fi"

rise_start = vowel_start - 0.06
fall_end = vowel_end + 0.16
before = Get value at time: rise_start
after = Get value at time: fall_end
if is_last_vowel
  Remove points between: rise_start, duration
  Add point: vowel_end, peak * 2 ^ (1 / 12)
else
  Remove points between: rise_start, fall_end
  Add point: vowel_end, peak
  Add point: fall_end, after
endif
Add point: rise_start, before
Add point: vowel_start + length / 2, peak

selectObject: manipulation, tier
Replace pitch tier
selectObject: manipulation
Get resynthesis (overlap-add)
Scale peak: 0.9
Save as WAV file: target$
