title: Health and safety
summary: Tom falls ill in Kyiv. Say what hurts, follow a doctor and a pharmacist, call for help, and know what to do in an air alert.
level: A1
lessons:
  - it-hurts
  - at-the-doctor
  - at-the-pharmacy
  - do-me-a-favour
  - call-for-help
  - air-alert
  - back-for-the-results
  - health-review
