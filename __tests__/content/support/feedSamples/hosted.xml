<?xml version="1.0" encoding="UTF-8"?>
<?xml-stylesheet type="text/xsl" href="/feed.xsl"?>
<!-- An invented show, written for the tests. -->
<rss version="2.0"
  xmlns:atom="http://www.w3.org/2005/Atom"
  xmlns:content="http://purl.org/rss/1.0/modules/content/"
  xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"
  xmlns:podcast="https://podcastindex.org/namespace/1.0">
  <channel>
    <atom:link href="https://shows.example/feeds/ts.xml" rel="self" type="application/rss+xml"/>
    <title>Kitchen Talk</title>
    <link>https://kitchen.example</link>
    <image><url>https://cdn.example/kt.jpg</url><title>Kitchen Talk</title></image>
    <itunes:category text="Education"><itunes:category text="Language Learning"/></itunes:category>
    <podcast:liveItem status="live" start="2027-01-09T18:00:00Z">
      <title>KT 2-06 | On air now</title>
      <enclosure url="https://live.example/kt.mp3" type="audio/mpeg" length="0"/>
    </podcast:liveItem>
    <item>
      <title><![CDATA[KT 2-05 | Борщ & пампушки]]></title>
      <itunes:title>Борщ</itunes:title>
      <link>
        https://kitchen.example/5/
      </link>
      <guid isPermaLink="false">0c1d7a52-5555-4000-8000-000000000005</guid>
      <content:encoded><![CDATA[<p>Notes that quote <item><enclosure url="https://cdn.example/no.mp3"/></item></p>]]></content:encoded>
      <enclosure length="59568000" type="audio/mpeg" url="https://cdn.example/kt/5.mp3?source=rss&amp;v=2"/>
      <podcast:transcript url="https://cdn.example/kt/5.vtt" type="text/vtt"/>
      <itunes:episodeType>full</itunes:episodeType>
      <itunes:duration>1:02:03</itunes:duration>
    </item>
    <item>
      <title>KT 1-04 | Mum&#8217;s garden</title>
      <guid isPermaLink="false">00470004</guid>
      <enclosure url='https://cdn.example/kt/4.m4a' type='audio/x-m4a' length=''></enclosure>
      <itunes:episodeType>bonus</itunes:episodeType>
      <itunes:duration>12:34</itunes:duration>
    </item>
    <item>
      <title>KT 1-03 | &lt;Tea&gt; for two</title>
      <guid isPermaLink="false">00470004</guid>
      <pubDate>last Tuesday</pubDate>
      <enclosure url="https://cdn.example/kt/3.mp3" type="audio/mp3"/>
      <itunes:duration>7:08</itunes:duration>
    </item>
    <item>
      <itunes:title>KT 1-02 | Markets</itunes:title>
      <enclosure url="https://cdn.example/kt/2.mp3" type="audio/mpeg"/>
      <itunes:duration>1290</itunes:duration>
    </item>
    <item>
      <title>KT 1-01 | Hello</title>
      <enclosure url="https://cdn.example/kt/1.mp3" type="audio/mpeg"/>
    </item>
    <item>
      <title>KT 1-01 | Coming soon</title>
      <enclosure url="https://cdn.example/kt/0.mp3" type="audio/mpeg"/>
      <itunes:episodeType>trailer</itunes:episodeType>
      <itunes:duration>45</itunes:duration>
    </item>
  </channel>
</rss>
