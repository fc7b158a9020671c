title: feelings-review
situation: To come.
review: true
steps: []
