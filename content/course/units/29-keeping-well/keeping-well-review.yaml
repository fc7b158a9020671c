title: Review
situation: Keeping well.
review: true
steps: []
