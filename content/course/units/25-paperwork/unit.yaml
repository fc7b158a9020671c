title: Post office, bank and papers
summary: Collect a parcel, fill in a form, open an account and say in what year it all happened, as Tom gathers the papers that he needs to marry.
level: A2
lessons:
  - a-parcel-from-canada
  - filling-in-a-form
  - in-what-year
  - opening-an-account
  - the-residence-permit
  - applying-to-marry
  - paperwork-review
