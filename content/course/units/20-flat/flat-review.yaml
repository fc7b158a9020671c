title: Review
situation: To come.
review: true
steps: []
