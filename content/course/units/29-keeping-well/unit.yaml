title: Keeping well
summary: Doctors, a dentist, a twisted knee and a plan to get fit for the wedding. Say what is wrong, and give and take advice.
level: A2
lessons:
  - making-an-appointment
  - where-is-the-pain
  - doctors-orders
  - a-twisted-knee
  - at-the-dentists
  - getting-fit
  - keeping-well-review
