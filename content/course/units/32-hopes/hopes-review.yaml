title: hopes-review
situation: To come.
review: true
steps: []
