UPDATE municipalities SET
    name = '{"ja": "青葉市", "en": "Aoba City"}',
    contact_phone = '000-555-0110', contact_email = 'health@aoba.example',
    contact_hours = '{"ja": "平日 8:30〜17:15", "en": "Weekdays 8:30–17:15"}'
WHERE code = 'A';

UPDATE municipalities SET
    name = '{"ja": "港町", "en": "Minato Town"}',
    contact_phone = '000-555-0120', contact_email = 'health@minato.example',
    contact_hours = '{"ja": "平日 9:00〜17:00", "en": "Weekdays 9:00–17:00"}'
WHERE code = 'B';

INSERT INTO districts (id, municipality, position, name) VALUES
    ('a-central', 'A', 1, '{"ja": "中央地区", "en": "Central"}'),
    ('a-east', 'A', 2, '{"ja": "東地区", "en": "East"}'),
    ('a-west', 'A', 3, '{"ja": "西地区", "en": "West"}'),
    ('a-hills', 'A', 4, '{"ja": "桜ヶ丘地区", "en": "Sakuragaoka"}'),
    ('b-harbor', 'B', 1, '{"ja": "港地区", "en": "Harbor"}'),
    ('b-north', 'B', 2, '{"ja": "北地区", "en": "North"}'),
    ('b-river', 'B', 3, '{"ja": "川沿い地区", "en": "Riverside"}');

INSERT INTO terms (municipality, version, published_at, body)
SELECT code, 1, '2020-04-01', jsonb_build_object(
    'ja', concat_ws(E'\n\n',
        E'1. 参加できる方\n' || (name ->> 'ja') || 'にお住まいの方が無料で参加できます。アカウントはお一人につき1つです。',
        E'2. ポイント\nご自身で歩いた歩数、イベントへの参加、健康診査、体組成測定でポイントがたまります。ポイントは毎年3月31日に失効し、翌年度へは繰り越せません。',
        E'3. 交換\nポイントはギフトコードや商品券に交換できます。現金への交換や、他の方への譲渡はできません。',
        E'4. 記録の取り扱い\nニックネームと歩数はランキングに表示されます。健康の記録と歩いた道のりを職員が見ることはありません。',
        E'5. 利用の停止\n不正な方法でポイントを得た場合は、利用を停止し、ポイントを取り消すことがあります。'),
    'en', concat_ws(E'\n\n',
        E'1. Who can take part\nResidents of ' || (name ->> 'en') || ' take part free of charge, with one account each.',
        E'2. Points\nYou earn points for the steps you walk, and for events, health checkups and body composition measurements. Points expire every 31 March and cannot be carried over.',
        E'3. Rewards\nPoints can be exchanged for gift codes or vouchers. They cannot be paid in cash or given to someone else.',
        E'4. Your records\nYour nickname and steps appear in the ranking. Staff never see your health records or walking routes.',
        E'5. Suspension\nIf points are gained dishonestly, the account may be suspended and the points taken back.'))
FROM municipalities;

INSERT INTO reward_options (id, municipality, position, kind, name, instructions) VALUES
    ('a-cashless', 'A', 1, 'gift_code',
        '{"ja": "キャッシュレスギフトコード", "en": "Cashless gift code"}',
        '{"ja": "市のキャッシュレス決済アプリで「チャージ」を選び、コードを入力してください。", "en": "Open the city''s cashless payment app, choose Top up, and enter the code."}'),
    ('b-choice', 'B', 1, 'gift_code',
        '{"ja": "えらべるギフト", "en": "Choice-of-payment gift"}',
        '{"ja": "ギフトの受け取りページでコードを入力し、お好きな決済サービスを選んでください。", "en": "Enter the code on the gift''s website and choose the payment service you use."}'),
    ('b-voucher', 'B', 2, 'voucher',
        '{"ja": "商店会共通商品券", "en": "Local shopping voucher"}',
        '{"ja": "町役場1階の窓口でこの番号を見せて、商品券をお受け取りください。", "en": "Show this number at the town hall''s ground-floor counter to collect your voucher."}');
