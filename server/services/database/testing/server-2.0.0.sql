-- A database made by version 2.0.0, from pg_dump, with rows in all 22 tables. Its people and numbers are invented.
-- The server wrote them, through its API, services and jobs, against the stand-ins. Only the time of the first import
-- of rates was moved by hand. Never regenerate it.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.articles (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    revision bigint NOT NULL,
    slug text NOT NULL,
    language text NOT NULL,
    kind text NOT NULL,
    topic text NOT NULL,
    "position" integer NOT NULL,
    title text NOT NULL,
    summary text NOT NULL,
    body_markdown text NOT NULL,
    sources text[] NOT NULL,
    as_of date NOT NULL,
    search_text text NOT NULL,
    published_at timestamp with time zone,
    updated_at timestamp with time zone DEFAULT now() NOT NULL,
    keywords text DEFAULT ''::text NOT NULL
);
CREATE TABLE public.consultation_requests (
    id uuid NOT NULL,
    number integer NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    phone text,
    email text,
    language text NOT NULL,
    case_type text NOT NULL,
    message text NOT NULL,
    consent boolean NOT NULL,
    contact_name text NOT NULL,
    consented_at timestamp with time zone DEFAULT now() NOT NULL,
    status text DEFAULT 'new'::text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    announce_at timestamp with time zone DEFAULT now()
);
ALTER TABLE public.consultation_requests ALTER COLUMN number ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.consultation_requests_number_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.customer_erasures (
    customer_id uuid NOT NULL,
    due_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.editor_sessions (
    token_hash text NOT NULL,
    email text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.email_codes (
    address_hash text,
    purpose text NOT NULL,
    code_hash text NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    is_long boolean DEFAULT false NOT NULL,
    used_at timestamp with time zone
);
CREATE TABLE public.grant_rates (
    import_id integer NOT NULL,
    line integer NOT NULL,
    judge text NOT NULL,
    court text NOT NULL,
    country text NOT NULL,
    fiscal_year smallint NOT NULL,
    decisions integer NOT NULL,
    grants integer NOT NULL
);
CREATE TABLE public.loaded_articles (
    name text NOT NULL,
    digest text DEFAULT ''::text NOT NULL
);
CREATE TABLE public.pinned_notice (
    "only" boolean DEFAULT true NOT NULL,
    es text NOT NULL,
    en text NOT NULL,
    posted_on date NOT NULL,
    last_day date NOT NULL
);
CREATE TABLE public.profiles (
    user_id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    language text NOT NULL,
    uscis_alerts boolean DEFAULT true NOT NULL,
    plus_until timestamp with time zone,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.push_outbox (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    event_id uuid NOT NULL,
    session_id uuid NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    held_until timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.rate_imports (
    id integer NOT NULL,
    through date NOT NULL,
    first_year smallint NOT NULL,
    last_year smallint NOT NULL,
    names jsonb NOT NULL,
    report jsonb NOT NULL,
    published_at timestamp with time zone
);
ALTER TABLE public.rate_imports ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.rate_imports_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.rate_schedule (
    only_row boolean DEFAULT true NOT NULL,
    due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rate_versions (
    version text NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    push_token text,
    push_language text,
    push_is_discreet boolean DEFAULT false NOT NULL
);
CREATE TABLE public.subscribers (
    user_id uuid NOT NULL,
    ends_at timestamp with time zone,
    answered_at timestamp with time zone,
    due_at timestamp with time zone,
    prompts integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.uscis_cases (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    "position" bigint NOT NULL,
    label text NOT NULL,
    receipt_number text NOT NULL,
    alerts_on boolean DEFAULT true NOT NULL,
    check_state text DEFAULT 'pending'::text NOT NULL,
    quiet_until timestamp with time zone,
    form_type text,
    status_title text,
    status_title_es text,
    status_body text,
    status_body_es text,
    status_date date,
    action text,
    history jsonb DEFAULT '[]'::jsonb NOT NULL,
    status_changed_at timestamp with time zone,
    last_checked_at timestamp with time zone,
    unseen_event_id uuid,
    alert_event_id uuid,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    received_on date,
    was_asked boolean DEFAULT false NOT NULL,
    refused_at timestamp with time zone
);
ALTER TABLE public.uscis_cases ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.uscis_cases_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.uscis_events (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    uscis_case_id uuid NOT NULL,
    "position" bigint NOT NULL,
    title text NOT NULL,
    title_es text,
    body text NOT NULL,
    body_es text,
    status_date date,
    seen_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE public.uscis_events ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.uscis_events_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.uscis_marks (
    uscis_case_id uuid NOT NULL,
    session_id uuid NOT NULL,
    unseen_event_id uuid,
    alert_event_id uuid
);
CREATE TABLE public.uscis_quota (
    id integer DEFAULT 1 NOT NULL,
    day date NOT NULL,
    calls integer NOT NULL,
    last_slot timestamp with time zone NOT NULL,
    paused_until timestamp with time zone,
    paced_until timestamp with time zone,
    failures integer DEFAULT 0 NOT NULL,
    pauses integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.uscis_receipts (
    receipt_number text NOT NULL,
    due_at timestamp with time zone DEFAULT now() NOT NULL,
    held_until timestamp with time zone,
    claim_id uuid,
    failures integer DEFAULT 0 NOT NULL,
    lane text DEFAULT 'open'::text NOT NULL
)
WITH (autovacuum_vacuum_scale_factor='0', autovacuum_vacuum_threshold='5000', vacuum_index_cleanup='on');
CREATE TABLE public.uscis_usage (
    user_id uuid NOT NULL,
    day date NOT NULL,
    calls integer NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES
	(1, 'be1d7c9d45996a5c5a15af07d6304936a9d8115c390b8c217e703b1344090f55', 1799118000970),
	(2, '23d027a0df4733d11c44f39b02bea6c17472877ce7af95f2619e9c640cee3b77', 1799134496282),
	(3, '8bf655c68678f76219019c72e6894f38ea29d4d46a2624db4c8d3f308164930a', 1799134520566),
	(4, 'aa0a5eff0f822fe2a7f8e35a7df4c695bb052208410ad05dfdcb1f8d160874a3', 1799134878587),
	(5, '994f777330725cf2f02713dd809b3bad27a5e9c0cf1f020263f9161abb674263', 1799135424319);
INSERT INTO public.articles (id, revision, slug, language, kind, topic, "position", title, summary, body_markdown, sources, as_of, search_text, published_at, updated_at, keywords) VALUES
	('a6730032-13c0-4e1d-9a55-2ba772af46c5', 15672144557, 'fee-increases-2027', 'en', 'news', 'Fees', 1000, 'An editor’s title', 'Since October 2026, appeals, motions, the yearly asylum fee and a first work permit cost more.', '- **In court, since October 1, 2026:** appeals, motions and the yearly asylum fee cost more. An appeal or a motion can cost over a thousand dollars.
- **At USCIS, since October 16, 2026:** the yearly asylum fee and a first asylum work permit cost more, as do some other requests.

## What you can do

Do not rely on an amount that you heard or paid before. Just before you pay, look up [the court''s fee](https://www.justice.gov/eoir/types-appeals-motions-and-required-fees) or [the USCIS fee](https://www.uscis.gov/g-1055). Read [which fees may apply to you](article:fees).', '{"91 FR 54211, and Federal Register documents 2026-19841 and 2026-20187, as reported by [migrantusa.com](https://migrantusa.com/updates/), which is not a government site"}', '2026-10-16', 'an editor’s title fees fee-increases-2027', '2027-01-05 09:02:51.759616+00', '2027-01-05 09:02:54.340312+00', 'fees went up, increase, raised, higher, more expensive, new prices, new fees, inflation, 2027'),
	('32ad4856-e09f-4840-b6b8-ec7946f20b63', 21426420119, 'fee-increases-2027', 'es', 'news', 'Tarifas', 1000, 'Subieron las tarifas de la corte y de USCIS', 'Desde octubre de 2026 cuestan más las apelaciones, las mociones, la tarifa anual de asilo y el primer permiso de trabajo.', '- **En la corte, desde el 1 de octubre de 2026:** cuestan más las apelaciones, las mociones y la tarifa anual de asilo. Una apelación o una moción puede costar más de mil dólares.
- **En USCIS, desde el 16 de octubre de 2026:** cuestan más la tarifa anual de asilo, el primer permiso de trabajo por asilo y algunos otros trámites.

## Qué puede hacer

No se confíe de un monto que oyó o que pagó antes. Justo antes de pagar, consulte [la tarifa de la corte](https://www.justice.gov/eoir/types-appeals-motions-and-required-fees) o [la de USCIS](https://www.uscis.gov/g-1055). Lea [qué tarifas le pueden tocar](article:fees).', '{"91 FR 54211, y documentos 2026-19841 y 2026-20187 del Registro Federal, según [migrantusa.com](https://migrantusa.com/updates/), que no es un sitio del gobierno"}', '2026-10-16', 'subieron las tarifas de la corte y de uscis tarifas fee-increases-2027', '2027-01-05 09:02:51.759616+00', '2027-01-05 09:02:51.759616+00', 'subieron los precios, subió, aumento, aumentaron, más caro, nuevos precios, nuevas tarifas, inflación, 2027'),
	('bb66b14d-773b-4fac-803e-3c8bbc65ba7b', 51195704645, 'un-borrador', 'es', 'news', 'Tarifas', 1000, 'un-borrador', 'Un resumen.', 'Un **texto**.', '{"Una fuente"}', '2027-01-05', 'un-borrador tarifas un-borrador', NULL, '2027-01-05 09:02:54.396531+00', 'costo, precio'),
	('75c1b026-cab0-4806-bdf0-fdbc98e7ab3d', 92033819371, 'un-aviso-futuro', 'es', 'news', 'Tarifas', 1000, 'un-aviso-futuro', 'Un resumen.', 'Un **texto**.', '{"Una fuente"}', '2027-01-05', 'un-aviso-futuro tarifas un-aviso-futuro', '2099-01-01 00:00:00+00', '2027-01-05 09:02:54.398267+00', 'costo, precio');
INSERT INTO public.consultation_requests (id, number, user_id, name, phone, email, language, case_type, message, consent, contact_name, consented_at, status, created_at, announce_at) OVERRIDING SYSTEM VALUE VALUES
	('b9c3815d-55a9-4d04-af1c-aabd2fc3efd6', 1, '931894bd-b481-40d3-90f4-cd0ba0bbc14f', 'Marta Inventada', '+13055550123', NULL, 'es', 'asylum', 'Necesito ayuda con mi caso.', true, 'Demo Legal Aid', '2027-01-05 09:02:53.177642+00', 'new', '2027-01-05 09:02:53.177642+00', '2027-01-05 09:02:53.177642+00'),
	('0bc8e50e-4b50-438a-9702-70d4c8bb11fb', 2, '11718327-483f-4d5b-be75-0e3f7ebce023', 'Sam Invented', NULL, 'sam@example.org', 'en', 'unsure', '', true, 'Demo Legal Aid', '2027-01-05 09:02:53.189759+00', 'closed', '2027-01-05 09:02:53.189759+00', '2027-01-05 09:02:53.189759+00');
INSERT INTO public.customer_erasures (customer_id, due_at) VALUES
	('6cc10a00-0241-46b8-8d37-26d6a14b506f', '2027-01-05 09:02:53.242367+00');
INSERT INTO public.editor_sessions (token_hash, email, expires_at) VALUES
	('xRdXcw_-JKsr6oXxavpWv4cyHUnmb4IDwaa9kkIlpqk', 'editor@example.org', '2027-01-05 21:02:54.299276+00');
INSERT INTO public.email_codes (address_hash, purpose, code_hash, attempts, expires_at, is_long, used_at) VALUES
	(NULL, 'signIn', 'sCKDbYrSM23AovFBGUZKrWq0RrhfmKd413M_oYSC9NM', 1, '2027-01-05 10:02:52.389537+00', false, '2027-01-05 09:02:52.389537+00'),
	(NULL, 'signIn', 'LYxJ-7bQ_bm91X5NE-1B1QnzCbzDJXuXfkO3DnT2Ywg', 1, '2027-01-05 10:02:52.477427+00', false, '2027-01-05 09:02:52.477427+00'),
	(NULL, 'signIn', 'qaLdDMeHOsl2QeELBkfc9rmeQX51vvCsGSiyYajBeqE', 1, '2027-01-05 10:02:52.816165+00', false, '2027-01-05 09:02:52.816165+00'),
	(NULL, 'signIn', 'PoBG2V1fFJuDoS_x7jpvL6GSPw_VhWZaQkH4diSIJ3s', 1, '2027-01-05 10:02:53.223167+00', false, '2027-01-05 09:02:53.223167+00'),
	('ImIKHn2FocpwTLoGrWc_iIiMF3W0HYcKidwT3KorNyQ', 'signIn', 'uUcbjfgY5yrXXoXEufBRR4ltpqnMMMT0VkiWc4cmn_c', 0, '2027-01-05 09:12:53.258446+00', false, NULL),
	(NULL, 'editor', 'eG5Bg3-FyGmapzNRTU5K4TH7txRK6zrbdb_85gAZGNQ', 1, '2027-01-05 10:02:54.293566+00', false, '2027-01-05 09:02:54.293566+00');
INSERT INTO public.grant_rates (import_id, line, judge, court, country, fiscal_year, decisions, grants) VALUES
	(1, 0, '1AA', 'QAA', 'GZ', 2026, 1, 1),
	(1, 1, '1AA', 'QAA', 'IO', 2017, 1, 0),
	(1, 2, '1AA', 'QAA', 'IO', 2025, 1, 0),
	(1, 3, '1AA', 'QAA', 'CH', 2020, 1, 0),
	(1, 4, '1AA', 'QAA', 'CH', 2021, 1, 1),
	(1, 5, '1AA', 'QAA', 'CH', 2022, 1, 1),
	(1, 6, '1AA', 'QAA', 'CH', 2025, 1, 1),
	(1, 7, '1AA', 'QAA', 'CH', 2026, 3, 2),
	(1, 8, '1AA', 'QAA', 'CV', 2015, 1, 1),
	(1, 9, '1AA', 'QAA', 'VI', 2026, 1, 1),
	(1, 10, '1AA', 'QAA', 'BG', 2026, 1, 1),
	(1, 11, '1AA', 'QAA', 'DM', 2026, 1, 1),
	(1, 12, '1AA', 'QAA', 'BZ', 2026, 1, 0),
	(1, 13, '1AA', 'QAA', 'ES', 2026, 1, 1),
	(1, 14, '1AA', 'QAA', 'AL', 2026, 2, 0),
	(1, 15, '1AA', 'QAA', 'FA', 2020, 1, 1),
	(1, 16, '1AA', 'QAA', 'FA', 2026, 1, 1),
	(1, 17, '1AA', 'QAA', 'AV', 2026, 1, 0),
	(1, 18, '1AA', 'QAA', 'SP', 2023, 1, 0),
	(1, 19, '1AA', 'QAA', 'GY', 2019, 1, 1),
	(1, 20, '1AA', 'QAA', 'FO', 2018, 1, 0),
	(1, 21, '1AA', 'QAA', 'GT', 2016, 1, 0),
	(1, 22, '1AA', 'QAA', 'GT', 2025, 1, 1),
	(1, 23, '1AA', 'QAA', 'GT', 2026, 2, 1),
	(1, 24, '1AA', 'QAA', 'PN', 2015, 1, 0),
	(1, 25, '1AA', 'QAA', 'FS', 2018, 1, 0),
	(1, 26, '1AA', 'QAA', 'AS', 2021, 1, 1),
	(1, 27, '1AA', 'QAA', 'BC', 2024, 1, 0),
	(1, 28, '1AA', 'QAA', 'BC', 2026, 1, 0),
	(1, 29, '1AA', 'QAA', 'AN', 2023, 1, 1),
	(1, 30, '1AA', 'QAA', 'BH', 2020, 2, 1),
	(1, 31, '1AA', 'QAA', 'GH', 2026, 1, 0),
	(1, 32, '1AA', 'QAA', 'AC', 2026, 1, 0),
	(1, 33, '1AA', 'QAA', 'MX', 2024, 1, 1),
	(1, 34, '1AA', 'QAA', 'MX', 2026, 1, 1),
	(1, 35, '1AA', 'QAA', 'UY', 2020, 1, 0),
	(1, 36, '1AA', 'QAA', 'HO', 2024, 1, 0),
	(1, 37, '1AA', 'QAA', 'GP', 2026, 1, 0),
	(1, 38, '1AA', 'QAA', 'KT', 2026, 1, 0),
	(1, 39, '1AA', 'QAA', 'ML', 2020, 1, 0),
	(1, 40, '1AA', 'QAA', 'EG', 2026, 1, 0),
	(1, 41, '1AA', 'QAA', 'FM', 2026, 1, 1),
	(1, 42, '1AA', 'QAA', 'CC', 2026, 1, 1),
	(1, 43, '1AA', 'QAA', 'RO', 2026, 1, 0),
	(1, 44, '1AA', 'QAA', 'YO', 2026, 1, 1),
	(1, 45, '1AA', 'QAA', 'AU', 2026, 1, 1),
	(1, 46, '1AA', 'QAA', 'CI', 2024, 1, 0),
	(1, 47, '1AA', 'QAA', 'UZ', 2023, 1, 1),
	(1, 48, '1AA', 'QAA', 'CO', 2026, 1, 0),
	(1, 49, '2AA', 'QAA', 'EC', 2026, 1, 1),
	(1, 50, '2AA', 'QAA', 'IO', 2026, 1, 0),
	(1, 51, '2AA', 'QAA', 'CH', 2013, 1, 0),
	(1, 52, '2AA', 'QAA', 'CH', 2023, 2, 2),
	(1, 53, '2AA', 'QAA', 'CH', 2024, 1, 1),
	(1, 54, '2AA', 'QAA', 'CH', 2025, 3, 3),
	(1, 55, '2AA', 'QAA', 'CH', 2026, 5, 4),
	(1, 56, '2AA', 'QAA', 'MB', 2013, 1, 1),
	(1, 57, '2AA', 'QAA', 'CV', 2016, 1, 1),
	(1, 58, '2AA', 'QAA', 'VI', 2025, 1, 1),
	(1, 59, '2AA', 'QAA', 'BG', 2019, 1, 1),
	(1, 60, '2AA', 'QAA', 'BG', 2026, 2, 1),
	(1, 61, '2AA', 'QAA', 'FI', 2026, 1, 1),
	(1, 62, '2AA', 'QAA', 'GA', 2016, 1, 1),
	(1, 63, '2AA', 'QAA', 'BZ', 2026, 1, 1),
	(1, 64, '2AA', 'QAA', 'BA', 2016, 1, 1),
	(1, 65, '2AA', 'QAA', 'BA', 2020, 1, 1),
	(1, 66, '2AA', 'QAA', 'ES', 2021, 1, 1),
	(1, 67, '2AA', 'QAA', 'ES', 2025, 1, 1),
	(1, 68, '2AA', 'QAA', 'ES', 2026, 1, 1),
	(1, 69, '2AA', 'QAA', 'BE', 2026, 1, 1),
	(1, 70, '2AA', 'QAA', 'PU', 2025, 1, 0),
	(1, 71, '2AA', 'QAA', 'FA', 2026, 1, 1),
	(1, 72, '2AA', 'QAA', 'AV', 2026, 1, 1),
	(1, 73, '2AA', 'QAA', 'MC', 2024, 1, 1),
	(1, 74, '2AA', 'QAA', 'MR', 2018, 1, 1),
	(1, 75, '2AA', 'QAA', 'SY', 2026, 1, 1),
	(1, 76, '2AA', 'QAA', 'GT', 2021, 1, 1),
	(1, 77, '2AA', 'QAA', 'GT', 2024, 1, 1),
	(1, 78, '2AA', 'QAA', 'YS', 2020, 1, 1),
	(1, 79, '2AA', 'QAA', 'AR', 2016, 1, 0),
	(1, 80, '2AA', 'QAA', 'NE', 2026, 1, 1),
	(1, 81, '2AA', 'QAA', 'AB', 2025, 1, 0),
	(1, 82, '2AA', 'QAA', 'AN', 2020, 1, 1),
	(1, 83, '2AA', 'QAA', 'MU', 2023, 1, 0),
	(1, 84, '2AA', 'QAA', 'MU', 2024, 1, 1),
	(1, 85, '2AA', 'QAA', 'GI', 2025, 1, 1),
	(1, 86, '2AA', 'QAA', 'BN', 2026, 1, 1),
	(1, 87, '2AA', 'QAA', 'MX', 2015, 1, 1),
	(1, 88, '2AA', 'QAA', 'MX', 2026, 1, 1),
	(1, 89, '2AA', 'QAA', 'FP', 2023, 1, 1),
	(1, 90, '2AA', 'QAA', 'HO', 2026, 1, 1),
	(1, 91, '2AA', 'QAA', 'BS', 2024, 1, 1),
	(1, 92, '2AA', 'QAA', 'AF', 2020, 1, 1),
	(1, 93, '2AA', 'QAA', 'AF', 2026, 1, 0),
	(1, 94, '2AA', 'QAA', 'BB', 2022, 1, 1),
	(1, 95, '2AA', 'QAA', 'EG', 2017, 1, 1),
	(1, 96, '2AA', 'QAA', 'EG', 2026, 1, 1),
	(1, 97, '2AA', 'QAA', 'LE', 2026, 1, 1),
	(1, 98, '2AA', 'QAA', 'IN', 2026, 1, 1),
	(1, 99, '2AA', 'QAA', 'GR', 2026, 1, 1),
	(1, 100, '0AA', 'QAA', 'GZ', 2025, 1, 0),
	(1, 101, '0AA', 'QAA', 'AZ', 2026, 1, 0),
	(1, 102, '0AA', 'QAA', 'JO', 2020, 1, 0),
	(1, 103, '0AA', 'QAA', 'CH', 2014, 1, 0),
	(1, 104, '0AA', 'QAA', 'CH', 2015, 1, 1),
	(1, 105, '0AA', 'QAA', 'CH', 2017, 1, 0),
	(1, 106, '0AA', 'QAA', 'CH', 2019, 1, 1),
	(1, 107, '0AA', 'QAA', 'CH', 2020, 3, 0),
	(1, 108, '0AA', 'QAA', 'CH', 2023, 3, 0),
	(1, 109, '0AA', 'QAA', 'CH', 2024, 2, 0),
	(1, 110, '0AA', 'QAA', 'CH', 2026, 14, 1),
	(1, 111, '0AA', 'QAA', 'CV', 2016, 1, 0),
	(1, 112, '0AA', 'QAA', 'SF', 2026, 1, 0),
	(1, 113, '0AA', 'QAA', 'ES', 2016, 1, 0),
	(1, 114, '0AA', 'QAA', 'ES', 2023, 1, 0),
	(1, 115, '0AA', 'QAA', 'ES', 2026, 3, 0),
	(1, 116, '0AA', 'QAA', 'AL', 2014, 1, 0),
	(1, 117, '0AA', 'QAA', 'AL', 2024, 1, 0),
	(1, 118, '0AA', 'QAA', 'KE', 2025, 1, 0),
	(1, 119, '0AA', 'QAA', 'PU', 2014, 1, 0),
	(1, 120, '0AA', 'QAA', 'PU', 2025, 1, 0),
	(1, 121, '0AA', 'QAA', 'DR', 2018, 1, 0),
	(1, 122, '0AA', 'QAA', 'FA', 2022, 1, 0),
	(1, 123, '0AA', 'QAA', 'MR', 2025, 1, 0),
	(1, 124, '0AA', 'QAA', 'GT', 2021, 1, 0),
	(1, 125, '0AA', 'QAA', 'GT', 2024, 1, 0),
	(1, 126, '0AA', 'QAA', 'GT', 2026, 2, 0),
	(1, 127, '0AA', 'QAA', 'AG', 2022, 1, 0),
	(1, 128, '0AA', 'QAA', 'AG', 2024, 1, 0),
	(1, 129, '0AA', 'QAA', 'AG', 2025, 1, 0),
	(1, 130, '0AA', 'QAA', 'AG', 2026, 2, 0),
	(1, 131, '0AA', 'QAA', 'BR', 2026, 1, 0),
	(1, 132, '0AA', 'QAA', 'AR', 2020, 1, 0),
	(1, 133, '0AA', 'QAA', 'AR', 2025, 1, 0),
	(1, 134, '0AA', 'QAA', 'AO', 2026, 1, 1),
	(1, 135, '0AA', 'QAA', 'LU', 2019, 1, 0),
	(1, 136, '0AA', 'QAA', 'AB', 2018, 1, 0),
	(1, 137, '0AA', 'QAA', 'AB', 2021, 1, 0),
	(1, 138, '0AA', 'QAA', 'TZ', 2026, 1, 0),
	(1, 139, '0AA', 'QAA', 'XX', 2021, 1, 0),
	(1, 140, '0AA', 'QAA', 'TR', 2025, 1, 0),
	(1, 141, '0AA', 'QAA', 'GL', 2023, 1, 0),
	(1, 142, '0AA', 'QAA', 'BN', 2026, 1, 0),
	(1, 143, '0AA', 'QAA', 'GH', 2019, 1, 0),
	(1, 144, '0AA', 'QAA', 'MX', 2026, 1, 0),
	(1, 145, '0AA', 'QAA', 'VE', 2023, 1, 0),
	(1, 146, '0AA', 'QAA', 'VE', 2026, 1, 0),
	(1, 147, '0AA', 'QAA', 'HO', 2025, 1, 0),
	(1, 148, '0AA', 'QAA', 'HO', 2026, 2, 0),
	(1, 149, '0AA', 'QAA', 'BO', 2021, 1, 0),
	(1, 150, '0AA', 'QAA', 'TH', 2026, 1, 0),
	(1, 151, '0AA', 'QAA', 'AM', 2024, 1, 0),
	(1, 152, '0AA', 'QAA', 'LT', 2026, 1, 0),
	(1, 153, '0AA', 'QAA', 'NA', 2023, 1, 0),
	(1, 154, '0AA', 'QAA', 'NA', 2025, 1, 0),
	(1, 155, '0AA', 'QAA', 'MV', 2024, 1, 0),
	(1, 156, '0AA', 'QAA', 'AU', 2016, 1, 0),
	(1, 157, '0AA', 'QAA', 'BD', 2019, 1, 0),
	(1, 158, '0AA', 'QAA', 'QA', 2026, 1, 0),
	(1, 159, '0AA', 'QAA', 'XS', 2026, 1, 0),
	(1, 160, '0AA', 'QAA', 'CA', 2024, 1, 0),
	(1, 161, '', 'QAA', 'EC', 2019, 1, 0),
	(1, 162, '', 'QAA', 'CH', 2015, 2, 1),
	(1, 163, '', 'QAA', 'CH', 2025, 1, 1),
	(1, 164, '', 'QAA', 'CH', 2026, 2, 2),
	(1, 165, '', 'QAA', 'ES', 2023, 1, 0),
	(1, 166, '', 'QAA', 'ES', 2026, 1, 1),
	(1, 167, '', 'QAA', 'AV', 2025, 1, 0),
	(1, 168, '', 'QAA', 'AV', 2026, 1, 0),
	(1, 169, '', 'QAA', 'AO', 2024, 1, 0),
	(1, 170, '', 'QAA', 'AO', 2026, 1, 0),
	(1, 171, '', 'QAA', 'FJ', 2013, 1, 0),
	(1, 172, '', 'QAA', 'MX', 2026, 1, 0),
	(1, 173, '', 'QAA', 'BO', 2026, 1, 0);
INSERT INTO public.loaded_articles (name, digest) VALUES
	('appeal-period-kept.en', 'a48392efae4c7125'),
	('appeal-period-kept.es', 'cabf6be97c961338'),
	('appeals.en', '05acbe218d65d22b'),
	('appeals.es', 'd3f56e5b4d114898'),
	('asylum-clock.en', 'b69646f2dffe1c25'),
	('asylum-clock.es', '02846f964b37bba7'),
	('campos-chaves-v-garland.en', 'c110b222584d8480'),
	('campos-chaves-v-garland.es', 'cfde5e8e8e8d3d15'),
	('changing-your-address.en', 'c599884872277d12'),
	('changing-your-address.es', '52cf0c1336f7538e'),
	('checking-your-hearing.en', '06067bc5cc120ee7'),
	('checking-your-hearing.es', '7d600b89d37dbd88'),
	('detained-relative.en', 'c947b95e068a9bbc'),
	('detained-relative.es', 'e89b57fb86fa2358'),
	('family-plan.en', 'e83ee3c397fda255'),
	('family-plan.es', '45138d5f714d1bb3'),
	('fee-increases-2027.en', '1d936487cdde6023'),
	('fee-increases-2027.es', '8615a01a21017c30'),
	('fees.en', 'ef5336d3e6cc37e5'),
	('fees.es', '159e7bee2a1a2a87'),
	('fingerprints.en', '0a29608eab63c129'),
	('fingerprints.es', 'ac584a7f957d260d'),
	('free-help.en', 'fa63ccf94e4d380b'),
	('free-help.es', '4f0a88772c032608'),
	('hearing-day.en', 'c87ec53c6f85aad2'),
	('hearing-day.es', '3158d9da4c43134c'),
	('ice-check-ins.en', '9a97c91978d60593'),
	('ice-check-ins.es', 'c3f7e426a43779b2'),
	('ins-v-cardoza-fonseca.en', 'a17e658d4b267c15'),
	('ins-v-cardoza-fonseca.es', 'c05439aaf52c8e3f'),
	('kinds-of-hearing.en', 'effbe87c9fe427a4'),
	('kinds-of-hearing.es', '7630b4240d88e7db'),
	('matter-of-c-a-r-r.en', '0c4f24fe91148e1c'),
	('matter-of-c-a-r-r.es', 'f7e2f4e543df7bee'),
	('matter-of-lozada.en', 'ac058501bbd022f8'),
	('matter-of-lozada.es', '16dea7b45ca595d2'),
	('missed-hearing.en', '230277c6570e9049'),
	('missed-hearing.es', '6ba3cacc229c6677'),
	('niz-chavez-v-garland.en', '7de40cb4cd86a0d2'),
	('niz-chavez-v-garland.es', '3b0292ba0400b10f'),
	('one-year-deadline.en', '066965c93189ef09'),
	('one-year-deadline.es', '33491adb04e16f18'),
	('pereira-v-sessions.en', '99bf61ff8b1effa1'),
	('pereira-v-sessions.es', 'd31daf2832febdb7'),
	('unpaid-asylum-fee.en', '38e7aee0fe5dd461'),
	('unpaid-asylum-fee.es', '1a88bb2f8c1f00b9'),
	('urias-orellana-v-bondi.en', 'b96d20f3a6c431c4'),
	('urias-orellana-v-bondi.es', '8878f922c64b6855'),
	('uscis-holds-set-aside.en', 'a376149596207b80'),
	('uscis-holds-set-aside.es', '621a57d6dde75dc2'),
	('uscis-statuses.en', '9b437dce99fe78ab'),
	('uscis-statuses.es', '5b78cc480f700c8a'),
	('wilkinson-v-garland.en', '5299e5f325ed983a'),
	('wilkinson-v-garland.es', '9c0f9219470715c4'),
	('work-permit-extensions-end.en', 'd158d7fb03d3bab7'),
	('work-permit-extensions-end.es', '09219b02306a47ae');
INSERT INTO public.pinned_notice ("only", es, en, posted_on, last_day) VALUES
	(true, 'Un aviso inventado.', 'An invented notice.', '2027-01-05', '2099-01-01');
INSERT INTO public.profiles (user_id, email, language, uscis_alerts, plus_until, created_at) VALUES
	('931894bd-b481-40d3-90f4-cd0ba0bbc14f', 'marta@example.org', 'es', true, '2027-02-04 09:02:52.519+00', '2027-01-05 09:02:52.398075+00'),
	('11718327-483f-4d5b-be75-0e3f7ebce023', 'sam@example.org', 'en', false, NULL, '2027-01-05 09:02:52.821219+00');
INSERT INTO public.push_outbox (id, event_id, session_id, attempts, held_until) VALUES
	('7ab8c0f1-16a3-454b-b752-51cec3b37e8e', '5ef0578e-f1fa-4c57-aca2-cc525c93903a', '9301606f-ad35-4aca-83fd-6d31e5568e9b', 1, '2027-01-05 09:03:53.618586+00');
INSERT INTO public.rate_imports (id, through, first_year, last_year, names, report, published_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '2026-09-01', 2013, 2026, '{"courts": {"QAA": "Sampletown Aa, ZZ", "QAB": "Sampletown Ab, ZZ", "QAC": "Sampletown Ac, ZZ", "QAD": "Sampletown Ad, ZZ", "QAE": "Sampletown Ae, ZZ", "QAF": "Sampletown Af, ZZ", "QAG": "Sampletown Ag, ZZ", "QAH": "Sampletown Ah, ZZ", "QAI": "Sampletown Ai, ZZ", "QAJ": "Sampletown Aj, ZZ", "QAK": "Sampletown Ak, ZZ", "QAL": "Sampletown Al, ZZ", "QAM": "Sampletown Am, ZZ", "QAN": "Sampletown An, ZZ", "QAO": "Sampletown Ao, ZZ", "QAP": "Sampletown Ap, ZZ", "QAQ": "Sampletown Aq, ZZ", "QAR": "Sampletown Ar, ZZ", "QAS": "Sampletown As, ZZ", "QAT": "Sampletown At, ZZ", "QAU": "Sampletown Au, ZZ", "QAV": "Sampletown Av, ZZ", "QAW": "Sampletown Aw, ZZ", "QAX": "Sampletown Ax, ZZ", "QAY": "Sampletown Ay, ZZ", "QAZ": "Sampletown Az, ZZ", "QBA": "Sampletown Ba, ZZ", "QBB": "Sampletown Bb, ZZ", "QBC": "Sampletown Bc, ZZ", "QBD": "Sampletown Bd, ZZ", "QBE": "Sampletown Be, ZZ", "QBF": "Sampletown Bf, ZZ", "QBG": "Sampletown Bg, ZZ", "QBH": "Sampletown Bh, ZZ", "QBI": "Sampletown Bi, ZZ", "QBJ": "Sampletown Bj, ZZ", "QBK": "Sampletown Bk, ZZ", "QBL": "Sampletown Bl, ZZ", "QBM": "Sampletown Bm, ZZ", "QBN": "Sampletown Bn, ZZ", "QBO": "Sampletown Bo, ZZ", "QBP": "Sampletown Bp, ZZ", "QBQ": "Sampletown Bq, ZZ", "QBR": "Sampletown Br, ZZ", "QBS": "Sampletown Bs, ZZ", "QBT": "Sampletown Bt, ZZ", "QBU": "Sampletown Bu, ZZ", "QBV": "Sampletown Bv, ZZ", "QBW": "Sampletown Bw, ZZ", "QBX": "Sampletown Bx, ZZ", "QBY": "Sampletown By, ZZ", "QBZ": "Sampletown Bz, ZZ", "QCA": "Sampletown Ca, ZZ", "QCB": "Sampletown Cb, ZZ", "QCC": "Sampletown Cc, ZZ", "QCD": "Sampletown Cd, ZZ", "QCE": "Sampletown Ce, ZZ", "QCF": "Sampletown Cf, ZZ", "QCG": "Sampletown Cg, ZZ", "QCH": "Sampletown Ch, ZZ", "QCI": "Sampletown Ci, ZZ", "QCJ": "Sampletown Cj, ZZ", "QCK": "Sampletown Ck, ZZ", "QCL": "Sampletown Cl, ZZ", "QCM": "Sampletown Cm, ZZ", "QCN": "Sampletown Cn, ZZ", "QCO": "Sampletown Co, ZZ", "QCP": "Sampletown Cp, ZZ", "QCQ": "Sampletown Cq, ZZ", "QCR": "Sampletown Cr, ZZ"}, "judges": {"0AA": "O''Samplebababa, Pat A.", "1AA": "Samplecebaba, Pat B.", "2AA": "Sampledibaba, Pat C."}, "countries": {"AB": "Aruba", "AC": "Antigua And Barbuda", "AF": "Afghanistan", "AG": "Algeria", "AL": "Albania", "AM": "Armenia", "AN": "Andorra", "AO": "Angola", "AR": "Argentina", "AS": "Australia", "AU": "Austria", "AV": "Anguilla", "AZ": "Azerbaijan", "BA": "Bahrain", "BB": "Barbados", "BC": "Botswana", "BD": "Bermuda", "BE": "Belgium", "BF": "Bahamas", "BG": "Bangladesh", "BH": "Belize", "BI": "Bosnia-Herzegovina", "BL": "Bolivia", "BM": "Burma (Myanmar)", "BN": "Benin", "BO": "Burkina Faso", "BP": "Solomon Islands", "BR": "Brazil", "BS": "Byelorussia (Belarus)", "BT": "Bhutan", "BU": "Bulgaria", "BV": "Bouvet Island", "BW": "British West Indies", "BX": "Brunei", "BY": "Burundi", "BZ": "Belarus", "CA": "Canada", "CB": "Kampuchea", "CC": "Cambodia", "CD": "Chad", "CE": "Sri Lanka", "CF": "Congo", "CG": "Zaire", "CH": "China", "CI": "Chile", "CJ": "Cayman Islands", "CK": "Cocos Island", "CM": "Cameroon", "CN": "Comoro Islands", "CO": "Colombia", "CR": "Czech Republic", "CS": "Costa Rica", "CT": "Central African Republic", "CU": "Cuba", "CV": "Cape Verde", "CW": "Cook Islands", "CX": "Croatia", "CY": "Cyprus", "CZ": "Former Countries", "DA": "Denmark", "DC": "Democratic Republic Of Congo", "DJ": "Djibouti", "DM": "People''S Republic Of Benin", "DO": "Dominica", "DR": "Dominican Republic", "EC": "Ecuador", "EG": "Egypt", "EI": "Ireland", "EK": "Equatorial Guinea", "EO": "Estonia", "ER": "Eritrea", "ES": "El Salvador", "ET": "Ethiopia", "FA": "Falkland Islands", "FG": "French Guiana", "FI": "Finland", "FJ": "Fiji", "FM": "Federated States Of Micronesia", "FO": "Faeroe Island", "FP": "French Polynesia", "FR": "France", "FS": "French Southern And Antarctic Lands", "FW": "French West Indies", "GA": "Gambia", "GB": "Gabon", "GC": "Former Countries", "GE": "Germany", "GH": "Ghana", "GI": "Gibraltar", "GJ": "Grenada", "GL": "Greenland", "GO": "Georgia", "GP": "Guadeloupe", "GR": "Greece", "GT": "Guatemala", "GV": "Guinea", "GY": "Guyana", "GZ": "Gaza Strip", "HA": "Haiti", "HK": "Hong Kong", "HL": "Holland", "HM": "Heard And Mcdonald Islands", "HO": "Honduras", "HU": "Hungary", "IC": "Iceland", "ID": "Indonesia", "IN": "India", "IO": "British Indian Ocean Territory", "IR": "Iran", "IS": "Israel", "IT": "Italy", "IU": "In Absentia/Unknown", "IV": "Ivory Coast (Cote D''Ivoire)", "IZ": "Iraq", "JA": "Japan", "JM": "Jamaica", "JO": "Jordan", "KE": "Kenya", "KG": "Kirghizia (Kyrgyzstan)", "KN": "North Korea", "KR": "Kiribati", "KS": "South Korea", "KT": "Christmas Islands", "KU": "Kuwait", "KV": "Kosovo", "KZ": "Kazakhstan", "LA": "Laos", "LE": "Lebanon", "LH": "Lithuania", "LI": "Liberia", "LS": "Liechtenstein", "LT": "Lesotho", "LU": "Luxembourg", "LV": "Latvia", "LY": "Libya", "MA": "Madagascar", "MB": "Martinique", "MC": "Macau", "MD": "Moldavia (Moldova)", "MG": "Mongolia", "MH": "Montserrat", "MI": "Malawi", "MJ": "Montenegro", "ML": "Mali", "MM": "Macedonia", "MN": "Monaco", "MO": "Morocco", "MP": "Mauritius", "MQ": "Midway Islands", "MR": "Mauritania", "MT": "Malta", "MU": "Oman", "MV": "Maldives", "MX": "Mexico", "MY": "Malaysia", "MZ": "Mozambique", "NA": "Netherlands Antilles", "NC": "New Caledonia", "NE": "Niue", "NF": "Norfolk Island", "NG": "Niger", "NH": "Vanuatu", "NI": "Nigeria", "NL": "Netherlands", "NN": "No Nationality", "NO": "Norway", "NP": "Nepal", "NR": "Nauru", "NS": "Suriname", "NU": "Nicaragua", "NZ": "New Zealand", "PA": "Paraguay", "PC": "Pitcairn Islands", "PE": "Peru", "PK": "Pakistan", "PL": "Poland", "PM": "Panama", "PN": "Palestine", "PO": "Portugal", "PP": "Papua New Guinea", "PS": "The Republic Of Palau", "PU": "Guinea Bissau", "Q1": "Sampleland", "QA": "Qatar", "RE": "Reunioun", "RM": "The Republic Of The Marshall Islands", "RO": "Romania", "RP": "Philippines", "RS": "Serbia", "RU": "Russia", "RW": "Rwanda", "SA": "Saudi Arabia", "SB": "St. Pierre And Miquelon", "SC": "St. Christopher-Nevis", "SE": "Seychelles", "SF": "South Africa", "SG": "Senegal", "SH": "St. Helena", "SK": "St. Kitts, West Indies", "SL": "Sierra Leone", "SM": "San Marino", "SN": "Singapore", "SO": "Somalia", "SP": "Spain", "SR": "Slovak Republic", "SS": "Stateless - Alien Unable To Name A Country", "ST": "St. Lucia", "SU": "Sudan", "SV": "Slovenia", "SW": "Sweden", "SY": "Syria", "SZ": "Switzerland", "TA": "Tajikistan (Tadzhik)", "TC": "United Arab Emirates", "TD": "Trinidad And Tobago", "TH": "Thailand", "TK": "Turks And Caicos Islands", "TL": "Tokelau", "TM": "East Timor", "TN": "Tonga", "TO": "Togo", "TP": "Sao Tome And Principe", "TR": "Turkmenistan", "TS": "Tunisia", "TU": "Turkiye", "TV": "Tuvalu", "TW": "Taiwan", "TZ": "Tanzania", "UE": "Ukraine", "UG": "Uganda", "UK": "United Kingdom", "UN": "Unknown Nationality", "UR": "Former Countries", "UV": "Upper Volta", "UY": "Uruguay", "UZ": "Uzbekistan", "VC": "St. Vincent And The Grenadines", "VE": "Venezuela", "VI": "British Virgin Islands", "VM": "Vietnam", "WA": "Namibia", "WI": "Western Sahara", "WS": "Samoa", "WZ": "Swaziland", "XS": "South Sudan", "XX": "Be Removed From The United States", "YE": "Yemen", "YO": "Former Countries", "YS": "Former Countries", "ZA": "Zambia", "ZI": "Zimbabwe"}}', '{"tables": [{"rows": 507, "table": "tbl_Court_Appln.csv", "cleaned": 15, "rejoined": 5, "realigned": 4, "strayLines": 6, "unreadable": 0}, {"rows": 396, "table": "B_TblProceeding.csv", "cleaned": 7, "rejoined": 9, "realigned": 4, "strayLines": 6, "unreadable": 0}, {"rows": 9, "table": "tblLookupJudge.csv", "cleaned": 9, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}, {"rows": 70, "table": "tblLookupBaseCity.csv", "cleaned": 0, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}, {"rows": 250, "table": "tblLookupNationality.csv", "cleaned": 0, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}, {"rows": 1, "table": "tblLookupAlienNat.csv", "cleaned": 0, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}, {"rows": 2, "table": "tblLookupCourtAppDecisions.csv", "cleaned": 0, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}], "leftOut": {"laterDecision": 13, "noCaseOrCourt": 0, "otherCaseType": 8, "noProceedingId": 0, "notOnTheMerits": 49, "sameProceeding": 13, "noPlausibleDate": 6, "spoiltReliefCode": 0, "proceedingMissing": 4, "unknownDecisionCode": 0}, "decisions": 212, "newDecisionCodes": [], "asylumApplications": 305, "withoutListedJudge": 15}', '2027-01-05 09:02:55.539766+00');
INSERT INTO public.rate_limits (key, points, expire) VALUES
	('guesses:AVSpg4U-LiRg7OIE4hBQnwypVJjBv_O5fBW7IRqmBlk', 0, 1799226172384),
	('codes-address:KrCeFA--NOMR_vmLFyQQllt178-x_Ro7Z8ynfpWK2FE', 0, 1799143372191),
	('subscription-fetch:M287DvG35aa4qKNzhJbt-GZTrkv3fJHus_EcfdEpxsY', 1, 1799140372549),
	('guesses:-kmxrfZizR0a95TkaPouE8yAqrLuKJHQzPDRSLZwWXg', 0, 1799226172814),
	('codes-address:rPMnGSsYosNi-AvXYsb0c1Ns8CONVsPn7jiaPEN-qJQ', 0, 1799143372791),
	('guesses:K1XhS7ptbQpgZRdnBu2ugmSnAG5gWG0Ja7lBgzROYYo', 0, 1799226173220),
	('codes-address:2aBejyMier8XKS8ZAD0VzwdwJkO1LrQFiF7SJpZhhxU', 0, 1799143373201),
	('codes-address:uMSWsz5mxjbEGFI8CmzymMGAhjqmXAncY2F-Vy0ArSM', 1, 1799143373254),
	('codes-ip:ICASR1RtgPhGyw4c7m0wng5mzyDalc9sGcf70BruiN8', 6, 1799143372188),
	('codes:jvpFdN-CPJ3KHOK7Yjz4zSg3QFdE0z-RfF1dUB62R7Q', 6, 1799143372192),
	('guesses:dt6LOW40mionNmXpF-C3fKzeZW0MSJi8ZrkfDWoQqGs', 0, 1799226174290),
	('codes-address:z5tjb6JkYJopgHBRGupf66EXnEXm1HGDLy-KcI5FBro', 0, 1799143373269);
INSERT INTO public.rate_schedule (only_row, due_at) VALUES
	(true, '2027-02-02 09:02:55.548647+00');
INSERT INTO public.rate_versions (version) VALUES
	('"25911-1799139774525"');
INSERT INTO public.sessions (id, user_id, refresh_token_hash, expires_at, push_token, push_language, push_is_discreet) VALUES
	('9301606f-ad35-4aca-83fd-6d31e5568e9b', '931894bd-b481-40d3-90f4-cd0ba0bbc14f', 'grlGhXaBwMri4231Qj05KaU68LDvAly5_igcIoxt7Q4', '2027-02-04 09:02:52.399728+00', 'martas-phone', 'es', true),
	('3e324554-8e50-431c-aef4-4c791bceb464', '931894bd-b481-40d3-90f4-cd0ba0bbc14f', 'PcqYaWoXkbUqgVOmF3to6qy8lAFkXtcWIigaFG8hr6U', '2027-02-04 09:02:52.48343+00', 'martas-tablet', 'en', false),
	('4d492c06-277b-4c95-8cf4-508be2a16f09', '11718327-483f-4d5b-be75-0e3f7ebce023', 'vt3JNnyxrQ74Z4aoMuwLyINxmbl30rAfYBJFI-ZIah4', '2027-02-04 09:02:52.822605+00', NULL, NULL, false);
INSERT INTO public.subscribers (user_id, ends_at, answered_at, due_at, prompts) VALUES
	('931894bd-b481-40d3-90f4-cd0ba0bbc14f', '2027-02-04 09:02:52.519+00', '2027-01-05 09:02:52.556+00', '2027-01-06 09:02:52.5614+00', 1);
INSERT INTO public.uscis_cases (id, user_id, "position", label, receipt_number, alerts_on, check_state, quiet_until, form_type, status_title, status_title_es, status_body, status_body_es, status_date, action, history, status_changed_at, last_checked_at, unseen_event_id, alert_event_id, created_at, received_on, was_asked, refused_at) OVERRIDING SYSTEM VALUE VALUES
	('2d0fee4b-6364-4c11-982a-89efc0bf4260', '931894bd-b481-40d3-90f4-cd0ba0bbc14f', 3, 'Un caso protegido', 'TST0000000003', true, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '[]', NULL, NULL, NULL, NULL, '2027-01-05 09:02:52.682313+00', NULL, true, NULL),
	('22e1a306-ce63-41d3-8a9d-9319521e676c', '931894bd-b481-40d3-90f4-cd0ba0bbc14f', 2, 'Asilo de Iñaki', 'TST0000000002', true, 'found', NULL, 'I-485', 'Request for Additional Evidence Was Sent', 'Se Envió Una Solicitud De Evidencia Adicional', 'On October 6, 2026, we sent a request for additional evidence for your Form I-485, Receipt Number TST0000000002. The request says what to send, and by when. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 06 de octubre de 2026, enviamos una solicitud de evidencia adicional para su Formulario I-485, Número de Recibo TST0000000002. La solicitud indica qué debe enviar, y hasta cuándo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-10-06', 'respond', '[{"date": "2026-03-02", "text": "We received your Form I-485.", "textEs": "Recibimos su Formulario I-485."}]', '2027-01-05 09:02:53.094132+00', '2027-01-05 09:02:53.094132+00', '5ef0578e-f1fa-4c57-aca2-cc525c93903a', '5ef0578e-f1fa-4c57-aca2-cc525c93903a', '2027-01-05 09:02:52.645521+00', '2026-03-02', true, NULL),
	('3d3bdfba-293e-468d-bb13-f23402ac68f3', '11718327-483f-4d5b-be75-0e3f7ebce023', 5, 'Marta', 'TST0000000001', true, 'found', NULL, 'I-485', 'Case Was Approved', 'Caso Fue Aprobado', 'On December 14, 2026, we approved your Form I-485, Receipt Number TST0000000001. We mailed you an approval notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 14 de diciembre de 2026, aprobamos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de aprobación. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-12-14', NULL, '[{"date": "2026-03-02", "text": "We received your Form I-485.", "textEs": "Recibimos su Formulario I-485."}]', '2027-01-05 09:02:52.935179+00', '2027-01-05 09:02:53.099765+00', '61f8007d-23a7-48a1-9e29-715682002092', NULL, '2027-01-05 09:02:52.831697+00', '2026-03-02', true, NULL),
	('aa3722de-5f7f-4e4e-8ecb-64debfa0a72c', '931894bd-b481-40d3-90f4-cd0ba0bbc14f', 1, 'Permiso de Marta', 'TST0000000001', true, 'found', NULL, 'I-485', 'Case Was Approved', 'Caso Fue Aprobado', 'On December 14, 2026, we approved your Form I-485, Receipt Number TST0000000001. We mailed you an approval notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 14 de diciembre de 2026, aprobamos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de aprobación. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-12-14', NULL, '[{"date": "2026-03-02", "text": "We received your Form I-485.", "textEs": "Recibimos su Formulario I-485."}]', '2027-01-05 09:02:52.935179+00', '2027-01-05 09:02:53.099765+00', NULL, NULL, '2027-01-05 09:02:52.584194+00', '2026-03-02', true, NULL),
	('13ff2925-7d12-4974-8aaa-206b81e7b4f5', '931894bd-b481-40d3-90f4-cd0ba0bbc14f', 4, 'O’Brien', 'TST0000000004', false, 'found', NULL, 'I-485', 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000004. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000004. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', NULL, '[]', '2027-01-05 09:02:52.779667+00', '2027-01-05 09:02:53.116554+00', NULL, NULL, '2027-01-05 09:02:52.746325+00', '2026-03-02', true, NULL);
INSERT INTO public.uscis_events (id, uscis_case_id, "position", title, title_es, body, body_es, status_date, seen_at) OVERRIDING SYSTEM VALUE VALUES
	('4847f772-538c-431e-9801-fb60077a4e02', 'aa3722de-5f7f-4e4e-8ecb-64debfa0a72c', 1, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000001. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 09:02:52.628024+00'),
	('d1c7d845-7625-42c8-8437-ad3621f17c6b', '22e1a306-ce63-41d3-8a9d-9319521e676c', 2, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000002. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000002. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 09:02:52.670599+00'),
	('65cde2bb-a951-4ed4-8154-3905706dfd55', '13ff2925-7d12-4974-8aaa-206b81e7b4f5', 3, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000004. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000004. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 09:02:52.779667+00'),
	('7601ebd5-0e40-464d-b2d8-aaa451dbc504', '3d3bdfba-293e-468d-bb13-f23402ac68f3', 4, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000001. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 09:02:52.85519+00'),
	('61f8007d-23a7-48a1-9e29-715682002092', '3d3bdfba-293e-468d-bb13-f23402ac68f3', 5, 'Case Was Approved', 'Caso Fue Aprobado', 'On December 14, 2026, we approved your Form I-485, Receipt Number TST0000000001. We mailed you an approval notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 14 de diciembre de 2026, aprobamos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de aprobación. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-12-14', '2027-01-05 09:02:52.935179+00'),
	('bbb2a17a-bbd1-4403-b348-0bd30cff0d2b', 'aa3722de-5f7f-4e4e-8ecb-64debfa0a72c', 6, 'Case Was Approved', 'Caso Fue Aprobado', 'On December 14, 2026, we approved your Form I-485, Receipt Number TST0000000001. We mailed you an approval notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 14 de diciembre de 2026, aprobamos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de aprobación. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-12-14', '2027-01-05 09:02:52.935179+00'),
	('5ef0578e-f1fa-4c57-aca2-cc525c93903a', '22e1a306-ce63-41d3-8a9d-9319521e676c', 7, 'Request for Additional Evidence Was Sent', 'Se Envió Una Solicitud De Evidencia Adicional', 'On October 6, 2026, we sent a request for additional evidence for your Form I-485, Receipt Number TST0000000002. The request says what to send, and by when. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 06 de octubre de 2026, enviamos una solicitud de evidencia adicional para su Formulario I-485, Número de Recibo TST0000000002. La solicitud indica qué debe enviar, y hasta cuándo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-10-06', '2027-01-05 09:02:53.094132+00');
INSERT INTO public.uscis_marks (uscis_case_id, session_id, unseen_event_id, alert_event_id) VALUES
	('aa3722de-5f7f-4e4e-8ecb-64debfa0a72c', '3e324554-8e50-431c-aef4-4c791bceb464', 'bbb2a17a-bbd1-4403-b348-0bd30cff0d2b', 'bbb2a17a-bbd1-4403-b348-0bd30cff0d2b'),
	('aa3722de-5f7f-4e4e-8ecb-64debfa0a72c', '9301606f-ad35-4aca-83fd-6d31e5568e9b', NULL, NULL);
INSERT INTO public.uscis_quota (id, day, calls, last_slot, paused_until, paced_until, failures, pauses) VALUES
	(1, '2027-01-05', 13, '2027-01-05 09:02:53.104592+00', NULL, '2027-01-05 08:47:53.103502+00', 0, 0);
INSERT INTO public.uscis_receipts (receipt_number, due_at, held_until, claim_id, failures, lane) VALUES
	('TST0000000003', '2027-01-05 09:02:52.682313+00', '2027-01-05 09:03:53.069136+00', NULL, 3, 'first'),
	('TST0000000002', '2027-01-05 09:17:53.094132+00', NULL, NULL, 0, 'open'),
	('TST0000000001', '2027-01-05 09:17:53.099765+00', NULL, NULL, 0, 'open'),
	('TST0000000004', '2027-01-05 09:17:53.116554+00', NULL, NULL, 0, 'open');
INSERT INTO public.uscis_usage (user_id, day, calls) VALUES
	('11718327-483f-4d5b-be75-0e3f7ebce023', '2027-01-05', 3),
	('931894bd-b481-40d3-90f4-cd0ba0bbc14f', '2027-01-05', 10);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 5, true);
SELECT pg_catalog.setval('public.consultation_requests_number_seq', 2, true);
SELECT pg_catalog.setval('public.rate_imports_id_seq', 1, true);
SELECT pg_catalog.setval('public.uscis_cases_position_seq', 5, true);
SELECT pg_catalog.setval('public.uscis_events_position_seq', 7, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_one_per_language UNIQUE (slug, language);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.articles
    ADD CONSTRAINT articles_revision_unique UNIQUE (revision);
ALTER TABLE ONLY public.consultation_requests
    ADD CONSTRAINT consultation_requests_number_unique UNIQUE (number);
ALTER TABLE ONLY public.consultation_requests
    ADD CONSTRAINT consultation_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.customer_erasures
    ADD CONSTRAINT customer_erasures_pkey PRIMARY KEY (customer_id);
ALTER TABLE ONLY public.editor_sessions
    ADD CONSTRAINT editor_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.email_codes
    ADD CONSTRAINT email_codes_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.grant_rates
    ADD CONSTRAINT grant_rates_pk PRIMARY KEY (import_id, line);
ALTER TABLE ONLY public.loaded_articles
    ADD CONSTRAINT loaded_articles_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.pinned_notice
    ADD CONSTRAINT pinned_notice_pkey PRIMARY KEY ("only");
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_email_unique UNIQUE (email);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.push_outbox
    ADD CONSTRAINT push_outbox_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_imports
    ADD CONSTRAINT rate_imports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.rate_schedule
    ADD CONSTRAINT rate_schedule_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY public.rate_versions
    ADD CONSTRAINT rate_versions_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_push_token_unique UNIQUE (push_token);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_refresh_token_hash_unique UNIQUE (refresh_token_hash);
ALTER TABLE ONLY public.subscribers
    ADD CONSTRAINT subscribers_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.uscis_cases
    ADD CONSTRAINT uscis_cases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.uscis_cases
    ADD CONSTRAINT uscis_cases_receipt_user UNIQUE (receipt_number, user_id);
ALTER TABLE ONLY public.uscis_events
    ADD CONSTRAINT uscis_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.uscis_marks
    ADD CONSTRAINT uscis_marks_pk PRIMARY KEY (uscis_case_id, session_id);
ALTER TABLE ONLY public.uscis_quota
    ADD CONSTRAINT uscis_quota_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.uscis_receipts
    ADD CONSTRAINT uscis_receipts_pkey PRIMARY KEY (receipt_number);
ALTER TABLE ONLY public.uscis_usage
    ADD CONSTRAINT uscis_usage_pkey PRIMARY KEY (user_id);
CREATE INDEX consultation_requests_status ON public.consultation_requests USING btree (status, number);
CREATE INDEX consultation_requests_unannounced ON public.consultation_requests USING btree (announce_at) WHERE (announce_at IS NOT NULL);
CREATE INDEX consultation_requests_user ON public.consultation_requests USING btree (user_id);
CREATE INDEX editor_sessions_expiry ON public.editor_sessions USING btree (expires_at);
CREATE INDEX email_codes_address ON public.email_codes USING btree (address_hash);
CREATE INDEX email_codes_expiry ON public.email_codes USING btree (expires_at);
CREATE INDEX push_outbox_due ON public.push_outbox USING btree (held_until);
CREATE INDEX push_outbox_event ON public.push_outbox USING btree (event_id);
CREATE INDEX push_outbox_session ON public.push_outbox USING btree (session_id);
CREATE INDEX rate_limits_expiry ON public.rate_limits USING btree (expire);
CREATE INDEX sessions_expiry ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_user ON public.sessions USING btree (user_id);
CREATE INDEX subscribers_due ON public.subscribers USING btree (due_at);
CREATE INDEX subscribers_end ON public.subscribers USING btree (ends_at);
CREATE INDEX uscis_cases_user ON public.uscis_cases USING btree (user_id, "position");
CREATE INDEX uscis_events_case ON public.uscis_events USING btree (uscis_case_id, "position");
CREATE INDEX uscis_marks_session ON public.uscis_marks USING btree (session_id);
CREATE INDEX uscis_receipts_held ON public.uscis_receipts USING btree (held_until) WHERE (held_until IS NOT NULL);
CREATE INDEX uscis_receipts_lanes ON public.uscis_receipts USING btree (lane, due_at) WHERE (held_until IS NULL);
ALTER TABLE ONLY public.consultation_requests
    ADD CONSTRAINT consultation_requests_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_outbox
    ADD CONSTRAINT push_outbox_event_id_uscis_events_id_fk FOREIGN KEY (event_id) REFERENCES public.uscis_events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_outbox
    ADD CONSTRAINT push_outbox_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscribers
    ADD CONSTRAINT subscribers_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uscis_cases
    ADD CONSTRAINT uscis_cases_receipt_number_uscis_receipts_receipt_number_fk FOREIGN KEY (receipt_number) REFERENCES public.uscis_receipts(receipt_number);
ALTER TABLE ONLY public.uscis_cases
    ADD CONSTRAINT uscis_cases_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uscis_events
    ADD CONSTRAINT uscis_events_uscis_case_id_uscis_cases_id_fk FOREIGN KEY (uscis_case_id) REFERENCES public.uscis_cases(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uscis_marks
    ADD CONSTRAINT uscis_marks_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uscis_marks
    ADD CONSTRAINT uscis_marks_uscis_case_id_uscis_cases_id_fk FOREIGN KEY (uscis_case_id) REFERENCES public.uscis_cases(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uscis_usage
    ADD CONSTRAINT uscis_usage_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
