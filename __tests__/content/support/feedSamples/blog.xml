<!-- An invented show, written for the tests. It has no XML declaration and no version. -->
<rss xmlns:itunes="http://www.itunes.com/DTDs/Podcast-1.0.dtd">
<channel>
<title>River Walks</title>
<itunes:new-feed-url>https://walks.example/podcast.rss</itunes:new-feed-url>
<item>
<title>Walk 5</title>
<guid>http://walks.example/5.mp3</guid>
<description>&lt;p&gt;Along the bank.&amp;nbsp;&lt;/p&gt;</description>
<enclosure url="http://count.example/go.mp3/walks.example/5.mp3" length="1" type="audio/mpeg" />
<itunes:duration>00:45:10</itunes:duration>
</item>
<item>
<title>No walk this week</title>
<link>http://walks.example/rain</link>
</item>
<item>
<title>Walk 4</title>
<enclosure url="https://walks.example/4.jpg" type="image/jpeg" />
<enclosure url="https://walks.example/4.mp4" type="video/mp4" />
<enclosure url="https://walks.example/4.mp3" type="application/octet-stream" />
<itunes:duration></itunes:duration>
</item>
<item>
<title>Walk 3</title>
<link>/walks/3</link>
<enclosure url="/files/walk 3.mp3" />
</item>
<item>
<enclosure url="http://walks.example/2.mp3" type="audio/mpeg" />
</item>
</channel>
</rss>
