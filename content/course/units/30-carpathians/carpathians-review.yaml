title: Review
situation: A trip to the Carpathians.
review: true
steps: []
