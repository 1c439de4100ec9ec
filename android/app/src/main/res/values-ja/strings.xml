<resources>
    <string name="app_name">さんぽいんと</string>
    <string name="health_rationale_title">ヘルスケアデータの取り扱い</string>
    <string name="health_rationale_message">さんぽいんとは、アプリを閉じている間も含め、歩数と距離だけを読み取ります。1日ごとの合計を自治体の事業に送信し、ポイントの付与、グラフ、ランキングに使います。ヘルスコネクトへの書き込み、データの販売、広告への利用は行いません。「その他」からアカウントを削除すると、データも削除されます。詳しくは「その他」のプライバシーをご覧ください。</string>
</resources>
