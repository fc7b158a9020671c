відпра́влю: The perfective відпра́вити keeps its stress on -пра́- throughout the future.
відпра́виш: The perfective відпра́вити keeps its stress on -пра́- throughout the future.
відпра́вить: The perfective відпра́вити keeps its stress on -пра́- throughout the future.
відпра́вимо: The perfective відпра́вити keeps its stress on -пра́- throughout the future.
відпра́вите: The perfective відпра́вити keeps its stress on -пра́- throughout the future.
голосові́: The plural of the adjective голосови́й. The tables have only го́лосові, the dative of го́лос.
