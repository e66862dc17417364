-- A database made by version 1.0.0, from pg_dump, with rows in all 20 tables. Its people and numbers are invented.
-- Never regenerate it.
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
    updated_at timestamp with time zone DEFAULT now() NOT NULL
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
    address_hash text NOT NULL,
    purpose text NOT NULL,
    code_hash text NOT NULL,
    attempts integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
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
    name text NOT NULL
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
    push_token text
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
    created_at timestamp with time zone DEFAULT now() NOT NULL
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
CREATE TABLE public.uscis_quota (
    id integer DEFAULT 1 NOT NULL,
    day date NOT NULL,
    calls integer NOT NULL,
    last_slot timestamp with time zone NOT NULL,
    paused_until timestamp with time zone
);
CREATE TABLE public.uscis_receipts (
    receipt_number text NOT NULL,
    due_at timestamp with time zone DEFAULT now() NOT NULL,
    held_until timestamp with time zone DEFAULT now() NOT NULL,
    claim_id uuid,
    failures integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.uscis_usage (
    user_id uuid NOT NULL,
    day date NOT NULL,
    calls integer NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES
	(1, 'be1d7c9d45996a5c5a15af07d6304936a9d8115c390b8c217e703b1344090f55', 1799118000970);
INSERT INTO public.articles (id, revision, slug, language, kind, topic, "position", title, summary, body_markdown, sources, as_of, search_text, published_at, updated_at) VALUES
	('5d06ecba-b03d-4ba9-a8fb-22416136c695', 42780822994, 'fee-increases-2027', 'es', 'news', 'Tarifas', 1000, 'USCIS anuncia tarifas más altas', 'Las tarifas creadas en 2025 suben por la inflación para el año fiscal 2027.', 'El 1 de octubre de 2026, USCIS anunció aumentos por inflación para el año fiscal 2027. Se aplican a tarifas creadas en 2025, como la del primer permiso de trabajo por asilo.

## Qué puede hacer

No se confíe de un monto que oyó o que pagó antes. [Consulte la tarifa actual](https://www.uscis.gov/g-1055) justo antes de pagar, y lea [qué tarifas le pueden tocar](article:fees).', '{"Documento 2026-20187 del Registro Federal, conocido por fuentes secundarias"}', '2026-10-01', 'uscis anuncia tarifas mas altas tarifas fee-increases-2027', '2027-01-05 07:34:57.774308+00', '2027-01-05 07:34:57.774308+00'),
	('75c6f3a2-5b52-412c-9bc2-d3c6bb36a7c4', 62039457666, 'fee-increases-2027', 'en', 'news', 'Fees', 1000, 'Un título del editor', 'The fees created in 2025 rise with inflation for fiscal year 2027.', 'On October 1, 2026, USCIS announced inflation increases for fiscal year 2027. They apply to fees created in 2025, such as the one for a first asylum work permit.

## What you can do

Do not rely on an amount that you heard or paid before. [Look up the current fee](https://www.uscis.gov/g-1055) just before you pay, and read [which fees may apply to you](article:fees).', '{"Federal Register document 2026-20187, known from secondary sources"}', '2026-10-01', 'un titulo del editor fees fee-increases-2027', '2027-01-05 07:34:57.774308+00', '2027-01-05 07:35:02.841382+00'),
	('3468a1cf-be1c-4999-8948-08d2ecd23de0', 16282221116, 'un-borrador', 'es', 'news', 'Tarifas', 1000, 'un-borrador', 'Un resumen.', 'Un **texto**.', '{"Una fuente"}', '2027-01-05', 'un-borrador tarifas un-borrador', NULL, '2027-01-05 07:35:02.885686+00'),
	('6a68741b-9a4f-4716-b70d-3f26c9ef0ea0', 56077735699, 'un-aviso-futuro', 'es', 'news', 'Tarifas', 1000, 'un-aviso-futuro', 'Un resumen.', 'Un **texto**.', '{"Una fuente"}', '2027-01-05', 'un-aviso-futuro tarifas un-aviso-futuro', '2099-07-01 13:30:00+00', '2027-01-05 07:35:02.930449+00');
INSERT INTO public.consultation_requests (id, number, user_id, name, phone, email, language, case_type, message, consent, contact_name, consented_at, status, created_at, announce_at) OVERRIDING SYSTEM VALUE VALUES
	('0b90da1a-2a09-48ec-ba28-79680154f6d4', 1, '4bcde086-e3db-4707-8655-6d8c598cc6c6', 'Marta Inventada', '+13055550123', NULL, 'es', 'asylum', 'Necesito ayuda con mi caso.', true, 'Demo Legal Aid', '2027-01-05 07:34:58.362036+00', 'new', '2027-01-05 07:34:58.362036+00', '2027-01-05 07:34:58.362036+00');
INSERT INTO public.customer_erasures (customer_id, due_at) VALUES
	('a2a986fa-08f6-40c3-85f3-5bfe31079eb8', '2027-01-05 07:34:58.662642+00');
INSERT INTO public.editor_sessions (token_hash, email, expires_at) VALUES
	('L3vEGdKEuw5PNyX_4EZyEuRu72BFAQoYkX0n3W2PI4A', 'editor@example.org', '2027-01-05 19:34:59.07155+00');
INSERT INTO public.email_codes (address_hash, purpose, code_hash, attempts, expires_at) VALUES
	('UIj6O17vHIf0ovZWKRpsqJG_Ewp8gCetMaU8saMhDqQ', 'signIn', '753SpiBiHKh5p5TaDxoBHRjK_bCl86sjNkYzWwdN_MU', 0, '2027-01-05 07:44:58.77929+00');
INSERT INTO public.grant_rates (import_id, line, judge, court, country, fiscal_year, decisions, grants) VALUES
	(1, 0, '1AA', 'QAA', 'GZ', 2026, 1, 1),
	(1, 1, '1AA', 'QAA', 'IO', 2017, 1, 0),
	(1, 2, '1AA', 'QAA', 'IO', 2025, 1, 0),
	(1, 3, '1AA', 'QAA', 'CH', 2020, 1, 0),
	(1, 4, '1AA', 'QAA', 'CH', 2022, 1, 1),
	(1, 5, '1AA', 'QAA', 'CH', 2025, 1, 1),
	(1, 6, '1AA', 'QAA', 'CH', 2026, 2, 1),
	(1, 7, '1AA', 'QAA', 'CV', 2015, 1, 1),
	(1, 8, '1AA', 'QAA', 'BG', 2026, 1, 1),
	(1, 9, '1AA', 'QAA', 'DM', 2026, 1, 1),
	(1, 10, '1AA', 'QAA', 'BZ', 2026, 1, 0),
	(1, 11, '1AA', 'QAA', 'ES', 2026, 1, 1),
	(1, 12, '1AA', 'QAA', 'AL', 2026, 1, 0),
	(1, 13, '1AA', 'QAA', 'FA', 2026, 1, 1),
	(1, 14, '1AA', 'QAA', 'SP', 2023, 1, 0),
	(1, 15, '1AA', 'QAA', 'GY', 2019, 1, 1),
	(1, 16, '1AA', 'QAA', 'FO', 2018, 1, 0),
	(1, 17, '1AA', 'QAA', 'GT', 2016, 1, 0),
	(1, 18, '1AA', 'QAA', 'PN', 2015, 1, 0),
	(1, 19, '1AA', 'QAA', 'FS', 2018, 1, 0),
	(1, 20, '1AA', 'QAA', 'AS', 2021, 1, 1),
	(1, 21, '1AA', 'QAA', 'BC', 2024, 1, 0),
	(1, 22, '1AA', 'QAA', 'BC', 2026, 1, 0),
	(1, 23, '1AA', 'QAA', 'AN', 2023, 1, 1),
	(1, 24, '1AA', 'QAA', 'BH', 2020, 2, 1),
	(1, 25, '1AA', 'QAA', 'AC', 2026, 1, 0),
	(1, 26, '1AA', 'QAA', 'MX', 2024, 1, 1),
	(1, 27, '1AA', 'QAA', 'MX', 2026, 1, 1),
	(1, 28, '1AA', 'QAA', 'UY', 2020, 1, 0),
	(1, 29, '1AA', 'QAA', 'HO', 2024, 1, 0),
	(1, 30, '1AA', 'QAA', 'GP', 2026, 1, 0),
	(1, 31, '1AA', 'QAA', 'KT', 2026, 1, 0),
	(1, 32, '1AA', 'QAA', 'ML', 2020, 1, 0),
	(1, 33, '1AA', 'QAA', 'FM', 2026, 1, 1),
	(1, 34, '2AA', 'QAA', 'EC', 2026, 1, 1),
	(1, 35, '2AA', 'QAA', 'CH', 2013, 1, 0),
	(1, 36, '2AA', 'QAA', 'CH', 2023, 1, 1),
	(1, 37, '2AA', 'QAA', 'CH', 2024, 1, 1),
	(1, 38, '2AA', 'QAA', 'CH', 2025, 1, 1),
	(1, 39, '2AA', 'QAA', 'CH', 2026, 5, 4),
	(1, 40, '2AA', 'QAA', 'MB', 2013, 1, 1),
	(1, 41, '2AA', 'QAA', 'CV', 2016, 1, 1),
	(1, 42, '2AA', 'QAA', 'VI', 2025, 1, 1),
	(1, 43, '2AA', 'QAA', 'BG', 2019, 1, 1),
	(1, 44, '2AA', 'QAA', 'BG', 2026, 2, 1),
	(1, 45, '2AA', 'QAA', 'FI', 2026, 1, 1),
	(1, 46, '2AA', 'QAA', 'GA', 2016, 1, 1),
	(1, 47, '2AA', 'QAA', 'BZ', 2026, 1, 1),
	(1, 48, '2AA', 'QAA', 'BA', 2016, 1, 1),
	(1, 49, '2AA', 'QAA', 'BA', 2020, 1, 1),
	(1, 50, '2AA', 'QAA', 'ES', 2021, 1, 1),
	(1, 51, '2AA', 'QAA', 'BE', 2026, 1, 1),
	(1, 52, '2AA', 'QAA', 'PU', 2025, 1, 0),
	(1, 53, '2AA', 'QAA', 'FA', 2026, 1, 1),
	(1, 54, '2AA', 'QAA', 'AV', 2026, 1, 1),
	(1, 55, '2AA', 'QAA', 'MC', 2024, 1, 1),
	(1, 56, '2AA', 'QAA', 'MR', 2018, 1, 1),
	(1, 57, '2AA', 'QAA', 'SY', 2026, 1, 1),
	(1, 58, '2AA', 'QAA', 'GT', 2021, 1, 1),
	(1, 59, '2AA', 'QAA', 'GT', 2024, 1, 1),
	(1, 60, '2AA', 'QAA', 'YS', 2020, 1, 1),
	(1, 61, '2AA', 'QAA', 'AR', 2016, 1, 0),
	(1, 62, '2AA', 'QAA', 'NE', 2026, 1, 1),
	(1, 63, '2AA', 'QAA', 'AN', 2020, 1, 1),
	(1, 64, '2AA', 'QAA', 'MU', 2024, 1, 1),
	(1, 65, '2AA', 'QAA', 'GI', 2025, 1, 1),
	(1, 66, '2AA', 'QAA', 'MX', 2026, 1, 1),
	(1, 67, '2AA', 'QAA', 'FP', 2023, 1, 1),
	(1, 68, '2AA', 'QAA', 'HO', 2026, 1, 1),
	(1, 69, '2AA', 'QAA', 'BS', 2024, 1, 1),
	(1, 70, '2AA', 'QAA', 'AF', 2020, 1, 1),
	(1, 71, '2AA', 'QAA', 'BB', 2022, 1, 1),
	(1, 72, '2AA', 'QAA', 'EG', 2017, 1, 1),
	(1, 73, '0AA', 'QAA', 'GZ', 2025, 1, 0),
	(1, 74, '0AA', 'QAA', 'AZ', 2026, 1, 0),
	(1, 75, '0AA', 'QAA', 'JO', 2020, 1, 0),
	(1, 76, '0AA', 'QAA', 'CH', 2014, 1, 0),
	(1, 77, '0AA', 'QAA', 'CH', 2019, 1, 1),
	(1, 78, '0AA', 'QAA', 'CH', 2020, 1, 0),
	(1, 79, '0AA', 'QAA', 'CH', 2024, 2, 0),
	(1, 80, '0AA', 'QAA', 'CH', 2026, 7, 0),
	(1, 81, '0AA', 'QAA', 'CV', 2016, 1, 0),
	(1, 82, '0AA', 'QAA', 'SF', 2026, 1, 0),
	(1, 83, '0AA', 'QAA', 'ES', 2016, 1, 0),
	(1, 84, '0AA', 'QAA', 'ES', 2023, 1, 0),
	(1, 85, '0AA', 'QAA', 'ES', 2026, 1, 0),
	(1, 86, '0AA', 'QAA', 'AL', 2024, 1, 0),
	(1, 87, '0AA', 'QAA', 'KE', 2025, 1, 0),
	(1, 88, '0AA', 'QAA', 'PU', 2025, 1, 0),
	(1, 89, '0AA', 'QAA', 'DR', 2018, 1, 0),
	(1, 90, '0AA', 'QAA', 'MR', 2025, 1, 0),
	(1, 91, '0AA', 'QAA', 'GT', 2021, 1, 0),
	(1, 92, '0AA', 'QAA', 'GT', 2024, 1, 0),
	(1, 93, '0AA', 'QAA', 'GT', 2026, 1, 0),
	(1, 94, '0AA', 'QAA', 'AG', 2022, 1, 0),
	(1, 95, '0AA', 'QAA', 'AG', 2024, 1, 0),
	(1, 96, '0AA', 'QAA', 'AG', 2026, 2, 0),
	(1, 97, '0AA', 'QAA', 'BR', 2026, 1, 0),
	(1, 98, '0AA', 'QAA', 'AR', 2020, 1, 0),
	(1, 99, '0AA', 'QAA', 'AR', 2025, 1, 0),
	(1, 100, '0AA', 'QAA', 'AO', 2026, 1, 1),
	(1, 101, '0AA', 'QAA', 'LU', 2019, 1, 0),
	(1, 102, '0AA', 'QAA', 'AB', 2018, 1, 0),
	(1, 103, '0AA', 'QAA', 'TZ', 2026, 1, 0),
	(1, 104, '0AA', 'QAA', 'XX', 2021, 1, 0),
	(1, 105, '0AA', 'QAA', 'TR', 2025, 1, 0),
	(1, 106, '0AA', 'QAA', 'GL', 2023, 1, 0),
	(1, 107, '0AA', 'QAA', 'BN', 2026, 1, 0),
	(1, 108, '0AA', 'QAA', 'GH', 2019, 1, 0),
	(1, 109, '0AA', 'QAA', 'MX', 2026, 1, 0),
	(1, 110, '0AA', 'QAA', 'VE', 2023, 1, 0),
	(1, 111, '0AA', 'QAA', 'VE', 2026, 1, 0),
	(1, 112, '0AA', 'QAA', 'HO', 2026, 1, 0),
	(1, 113, '0AA', 'QAA', 'TH', 2026, 1, 0),
	(1, 114, '0AA', 'QAA', 'AM', 2024, 1, 0),
	(1, 115, '', 'QAA', 'EC', 2019, 1, 0),
	(1, 116, '', 'QAA', 'CH', 2015, 1, 0),
	(1, 117, '', 'QAA', 'CH', 2026, 1, 1),
	(1, 118, '', 'QAA', 'ES', 2023, 1, 0),
	(1, 119, '', 'QAA', 'ES', 2026, 1, 1),
	(1, 120, '', 'QAA', 'AV', 2026, 1, 0),
	(1, 121, '', 'QAA', 'AO', 2024, 1, 0),
	(1, 122, '', 'QAA', 'FJ', 2013, 1, 0),
	(1, 123, '', 'QAA', 'MX', 2026, 1, 0),
	(1, 124, '', 'QAA', 'BO', 2026, 1, 0);
INSERT INTO public.loaded_articles (name) VALUES
	('appeal-period-kept.en'),
	('appeal-period-kept.es'),
	('appeals.en'),
	('appeals.es'),
	('asylum-clock.en'),
	('asylum-clock.es'),
	('campos-chaves-v-garland.en'),
	('campos-chaves-v-garland.es'),
	('changing-your-address.en'),
	('changing-your-address.es'),
	('checking-your-hearing.en'),
	('checking-your-hearing.es'),
	('fee-increases-2027.en'),
	('fee-increases-2027.es'),
	('fees.en'),
	('fees.es'),
	('free-help.en'),
	('free-help.es'),
	('ins-v-cardoza-fonseca.en'),
	('ins-v-cardoza-fonseca.es'),
	('kinds-of-hearing.en'),
	('kinds-of-hearing.es'),
	('matter-of-c-a-r-r.en'),
	('matter-of-c-a-r-r.es'),
	('matter-of-lozada.en'),
	('matter-of-lozada.es'),
	('missed-hearing.en'),
	('missed-hearing.es'),
	('niz-chavez-v-garland.en'),
	('niz-chavez-v-garland.es'),
	('one-year-deadline.en'),
	('one-year-deadline.es'),
	('pereira-v-sessions.en'),
	('pereira-v-sessions.es'),
	('unpaid-asylum-fee.en'),
	('unpaid-asylum-fee.es'),
	('urias-orellana-v-bondi.en'),
	('urias-orellana-v-bondi.es'),
	('uscis-holds-set-aside.en'),
	('uscis-holds-set-aside.es'),
	('uscis-statuses.en'),
	('uscis-statuses.es'),
	('wilkinson-v-garland.en'),
	('wilkinson-v-garland.es'),
	('work-permit-extensions-end.en'),
	('work-permit-extensions-end.es');
INSERT INTO public.profiles (user_id, email, language, uscis_alerts, plus_until, created_at) VALUES
	('4bcde086-e3db-4707-8655-6d8c598cc6c6', 'marta@example.org', 'es', true, '2099-01-01 00:00:00+00', '2027-01-05 07:34:58.05088+00'),
	('a7640492-55fb-4d13-a626-215e9026d1a8', 'sam@example.org', 'en', false, NULL, '2027-01-05 07:34:58.49361+00');
INSERT INTO public.push_outbox (id, event_id, session_id, attempts, held_until) VALUES
	('3c3c0494-a4f7-4c85-8025-56e36b079f8f', '771e8392-7f15-453f-8ab0-c17fbfaf6fc5', 'e4437340-8a92-44a7-8d86-9e593086e6b5', 1, '2027-01-05 07:36:00.267599+00'),
	('2742f14c-3a15-40d5-ae4e-a7ee805476fd', '5c050ac3-ec1e-41b8-94f8-f53a4721bfb1', 'e4437340-8a92-44a7-8d86-9e593086e6b5', 0, '2027-01-05 07:34:58.518347+00');
INSERT INTO public.rate_imports (id, through, first_year, last_year, names, report, published_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '2026-09-01', 2013, 2026, '{"courts": {"QAA": "Sampletown Aa, ZZ", "QAB": "Sampletown Ab, ZZ", "QAC": "Sampletown Ac, ZZ", "QAD": "Sampletown Ad, ZZ", "QAE": "Sampletown Ae, ZZ", "QAF": "Sampletown Af, ZZ", "QAG": "Sampletown Ag, ZZ", "QAH": "Sampletown Ah, ZZ", "QAI": "Sampletown Ai, ZZ", "QAJ": "Sampletown Aj, ZZ", "QAK": "Sampletown Ak, ZZ", "QAL": "Sampletown Al, ZZ", "QAM": "Sampletown Am, ZZ", "QAN": "Sampletown An, ZZ", "QAO": "Sampletown Ao, ZZ", "QAP": "Sampletown Ap, ZZ", "QAQ": "Sampletown Aq, ZZ", "QAR": "Sampletown Ar, ZZ", "QAS": "Sampletown As, ZZ", "QAT": "Sampletown At, ZZ", "QAU": "Sampletown Au, ZZ", "QAV": "Sampletown Av, ZZ", "QAW": "Sampletown Aw, ZZ", "QAX": "Sampletown Ax, ZZ", "QAY": "Sampletown Ay, ZZ", "QAZ": "Sampletown Az, ZZ", "QBA": "Sampletown Ba, ZZ", "QBB": "Sampletown Bb, ZZ", "QBC": "Sampletown Bc, ZZ", "QBD": "Sampletown Bd, ZZ", "QBE": "Sampletown Be, ZZ", "QBF": "Sampletown Bf, ZZ", "QBG": "Sampletown Bg, ZZ", "QBH": "Sampletown Bh, ZZ", "QBI": "Sampletown Bi, ZZ", "QBJ": "Sampletown Bj, ZZ", "QBK": "Sampletown Bk, ZZ", "QBL": "Sampletown Bl, ZZ", "QBM": "Sampletown Bm, ZZ", "QBN": "Sampletown Bn, ZZ", "QBO": "Sampletown Bo, ZZ", "QBP": "Sampletown Bp, ZZ", "QBQ": "Sampletown Bq, ZZ", "QBR": "Sampletown Br, ZZ", "QBS": "Sampletown Bs, ZZ", "QBT": "Sampletown Bt, ZZ", "QBU": "Sampletown Bu, ZZ", "QBV": "Sampletown Bv, ZZ", "QBW": "Sampletown Bw, ZZ", "QBX": "Sampletown Bx, ZZ", "QBY": "Sampletown By, ZZ", "QBZ": "Sampletown Bz, ZZ", "QCA": "Sampletown Ca, ZZ", "QCB": "Sampletown Cb, ZZ", "QCC": "Sampletown Cc, ZZ", "QCD": "Sampletown Cd, ZZ", "QCE": "Sampletown Ce, ZZ", "QCF": "Sampletown Cf, ZZ", "QCG": "Sampletown Cg, ZZ", "QCH": "Sampletown Ch, ZZ", "QCI": "Sampletown Ci, ZZ", "QCJ": "Sampletown Cj, ZZ", "QCK": "Sampletown Ck, ZZ", "QCL": "Sampletown Cl, ZZ", "QCM": "Sampletown Cm, ZZ", "QCN": "Sampletown Cn, ZZ", "QCO": "Sampletown Co, ZZ", "QCP": "Sampletown Cp, ZZ", "QCQ": "Sampletown Cq, ZZ", "QCR": "Sampletown Cr, ZZ"}, "judges": {"0AA": "O''Samplebababa, Pat A.", "1AA": "Samplecebaba, Pat B.", "2AA": "Sampledibaba, Pat C."}, "countries": {"AB": "Aruba", "AC": "Antigua And Barbuda", "AF": "Afghanistan", "AG": "Algeria", "AL": "Albania", "AM": "Armenia", "AN": "Andorra", "AO": "Angola", "AR": "Argentina", "AS": "Australia", "AU": "Austria", "AV": "Anguilla", "AZ": "Azerbaijan", "BA": "Bahrain", "BB": "Barbados", "BC": "Botswana", "BD": "Bermuda", "BE": "Belgium", "BF": "Bahamas", "BG": "Bangladesh", "BH": "Belize", "BI": "Bosnia-Herzegovina", "BL": "Bolivia", "BM": "Burma (Myanmar)", "BN": "Benin", "BO": "Burkina Faso", "BP": "Solomon Islands", "BR": "Brazil", "BS": "Byelorussia (Belarus)", "BT": "Bhutan", "BU": "Bulgaria", "BV": "Bouvet Island", "BW": "British West Indies", "BX": "Brunei", "BY": "Burundi", "BZ": "Belarus", "CA": "Canada", "CB": "Kampuchea", "CC": "Cambodia", "CD": "Chad", "CE": "Sri Lanka", "CF": "Congo", "CG": "Zaire", "CH": "China", "CI": "Chile", "CJ": "Cayman Islands", "CK": "Cocos Island", "CM": "Cameroon", "CN": "Comoro Islands", "CO": "Colombia", "CR": "Czech Republic", "CS": "Costa Rica", "CT": "Central African Republic", "CU": "Cuba", "CV": "Cape Verde", "CW": "Cook Islands", "CX": "Croatia", "CY": "Cyprus", "CZ": "Former Countries", "DA": "Denmark", "DC": "Democratic Republic Of Congo", "DJ": "Djibouti", "DM": "People''S Republic Of Benin", "DO": "Dominica", "DR": "Dominican Republic", "EC": "Ecuador", "EG": "Egypt", "EI": "Ireland", "EK": "Equatorial Guinea", "EO": "Estonia", "ER": "Eritrea", "ES": "El Salvador", "ET": "Ethiopia", "FA": "Falkland Islands", "FG": "French Guiana", "FI": "Finland", "FJ": "Fiji", "FM": "Federated States Of Micronesia", "FO": "Faeroe Island", "FP": "French Polynesia", "FR": "France", "FS": "French Southern And Antarctic Lands", "FW": "French West Indies", "GA": "Gambia", "GB": "Gabon", "GC": "Former Countries", "GE": "Germany", "GH": "Ghana", "GI": "Gibraltar", "GJ": "Grenada", "GL": "Greenland", "GO": "Georgia", "GP": "Guadeloupe", "GR": "Greece", "GT": "Guatemala", "GV": "Guinea", "GY": "Guyana", "GZ": "Gaza Strip", "HA": "Haiti", "HK": "Hong Kong", "HL": "Holland", "HM": "Heard And Mcdonald Islands", "HO": "Honduras", "HU": "Hungary", "IC": "Iceland", "ID": "Indonesia", "IN": "India", "IO": "British Indian Ocean Territory", "IR": "Iran", "IS": "Israel", "IT": "Italy", "IU": "In Absentia/Unknown", "IV": "Ivory Coast (Cote D''Ivoire)", "IZ": "Iraq", "JA": "Japan", "JM": "Jamaica", "JO": "Jordan", "KE": "Kenya", "KG": "Kirghizia (Kyrgyzstan)", "KN": "North Korea", "KR": "Kiribati", "KS": "South Korea", "KT": "Christmas Islands", "KU": "Kuwait", "KV": "Kosovo", "KZ": "Kazakhstan", "LA": "Laos", "LE": "Lebanon", "LH": "Lithuania", "LI": "Liberia", "LS": "Liechtenstein", "LT": "Lesotho", "LU": "Luxembourg", "LV": "Latvia", "LY": "Libya", "MA": "Madagascar", "MB": "Martinique", "MC": "Macau", "MD": "Moldavia (Moldova)", "MG": "Mongolia", "MH": "Montserrat", "MI": "Malawi", "MJ": "Montenegro", "ML": "Mali", "MM": "Macedonia", "MN": "Monaco", "MO": "Morocco", "MP": "Mauritius", "MQ": "Midway Islands", "MR": "Mauritania", "MT": "Malta", "MU": "Oman", "MV": "Maldives", "MX": "Mexico", "MY": "Malaysia", "MZ": "Mozambique", "NA": "Netherlands Antilles", "NC": "New Caledonia", "NE": "Niue", "NF": "Norfolk Island", "NG": "Niger", "NH": "Vanuatu", "NI": "Nigeria", "NL": "Netherlands", "NN": "No Nationality", "NO": "Norway", "NP": "Nepal", "NR": "Nauru", "NS": "Suriname", "NU": "Nicaragua", "NZ": "New Zealand", "PA": "Paraguay", "PC": "Pitcairn Islands", "PE": "Peru", "PK": "Pakistan", "PL": "Poland", "PM": "Panama", "PN": "Palestine", "PO": "Portugal", "PP": "Papua New Guinea", "PS": "The Republic Of Palau", "PU": "Guinea Bissau", "Q1": "Sampleland", "QA": "Qatar", "RE": "Reunioun", "RM": "The Republic Of The Marshall Islands", "RO": "Romania", "RP": "Philippines", "RS": "Serbia", "RU": "Russia", "RW": "Rwanda", "SA": "Saudi Arabia", "SB": "St. Pierre And Miquelon", "SC": "St. Christopher-Nevis", "SE": "Seychelles", "SF": "South Africa", "SG": "Senegal", "SH": "St. Helena", "SK": "St. Kitts, West Indies", "SL": "Sierra Leone", "SM": "San Marino", "SN": "Singapore", "SO": "Somalia", "SP": "Spain", "SR": "Slovak Republic", "SS": "Stateless - Alien Unable To Name A Country", "ST": "St. Lucia", "SU": "Sudan", "SV": "Slovenia", "SW": "Sweden", "SY": "Syria", "SZ": "Switzerland", "TA": "Tajikistan (Tadzhik)", "TC": "United Arab Emirates", "TD": "Trinidad And Tobago", "TH": "Thailand", "TK": "Turks And Caicos Islands", "TL": "Tokelau", "TM": "East Timor", "TN": "Tonga", "TO": "Togo", "TP": "Sao Tome And Principe", "TR": "Turkmenistan", "TS": "Tunisia", "TU": "Turkiye", "TV": "Tuvalu", "TW": "Taiwan", "TZ": "Tanzania", "UE": "Ukraine", "UG": "Uganda", "UK": "United Kingdom", "UN": "Unknown Nationality", "UR": "Former Countries", "UV": "Upper Volta", "UY": "Uruguay", "UZ": "Uzbekistan", "VC": "St. Vincent And The Grenadines", "VE": "Venezuela", "VI": "British Virgin Islands", "VM": "Vietnam", "WA": "Namibia", "WI": "Western Sahara", "WS": "Samoa", "WZ": "Swaziland", "XS": "South Sudan", "XX": "Be Removed From The United States", "YE": "Yemen", "YO": "Former Countries", "YS": "Former Countries", "ZA": "Zambia", "ZI": "Zimbabwe"}}', '{"tables": [{"rows": 330, "table": "tbl_Court_Appln.csv", "cleaned": 9, "rejoined": 3, "realigned": 3, "strayLines": 4, "unreadable": 0}, {"rows": 257, "table": "B_TblProceeding.csv", "cleaned": 3, "rejoined": 9, "realigned": 2, "strayLines": 3, "unreadable": 0}, {"rows": 9, "table": "tblLookupJudge.csv", "cleaned": 9, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}, {"rows": 70, "table": "tblLookupBaseCity.csv", "cleaned": 0, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}, {"rows": 250, "table": "tblLookupNationality.csv", "cleaned": 0, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}, {"rows": 1, "table": "tblLookupAlienNat.csv", "cleaned": 0, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}, {"rows": 2, "table": "tblLookupCourtAppDecisions.csv", "cleaned": 0, "rejoined": 0, "realigned": 0, "strayLines": 0, "unreadable": 0}], "leftOut": {"laterDecision": 9, "noCaseOrCourt": 0, "otherCaseType": 6, "noProceedingId": 0, "notOnTheMerits": 32, "sameProceeding": 11, "noPlausibleDate": 3, "spoiltReliefCode": 0, "proceedingMissing": 3, "unknownDecisionCode": 0}, "decisions": 140, "newDecisionCodes": [], "asylumApplications": 204, "withoutListedJudge": 10}', '2027-01-05 07:35:03.617125+00');
INSERT INTO public.rate_limits (key, points, expire) VALUES
	('codes-address:6v3VlfVRdLzw6kqW8BjoEN-W0MHYrSXZP1RItb5pH3k', 1, 1799138097892),
	('guesses:TUcPn2TBFAewK8UuSYJu3mZ_iNw1v0y59ekx0aA6G6U', 0, 1799220898047),
	('subscription-fetch:R6bneEEDezzhR2QhSx5Sk8ms4ayaUoz927-_ZCl4yRg', 1, 1799135098072),
	('codes-address:bhQ5iYr4xTJARagVp39-l6BZDwPzuN4x_aAh25pVQ9w', 1, 1799138098368),
	('guesses:Ha71vpHogL2JBZZj34QMbudnDtvtvdJbyye-qQb063g', 0, 1799220898489),
	('codes-address:l4cZ_0Iwvvl7nWJBKN18YUv8q17xI5OO5B-CAx_mbc4', 1, 1799138098530),
	('guesses:EnVH167320wviSbIQGvgXgZrU8VKYXS6_ZIyjdnqsxc', 0, 1799220898650),
	('codes-address:MkChNUOvDm_O6ks-mJHqZe83T5crourygIUt8hymrgU', 1, 1799138098671),
	('codes-ip:7VwOkiQ1h1m4kITHBI_3v0JkxsYQf8kW3m8wCSxe0Uw', 5, 1799138097888),
	('codes-address:9vS-s5ix7CGyJG1KEzgg53a0m047Gz_44AiYyiheNxY', 1, 1799138098928),
	('codes:Q2RAgh9QC4sxubjg7wWyN0oYNxaqRddeRzpZ-Zkry5k', 5, 1799138097893),
	('guesses:ZS92Oe_ewuhsHUf_D3Xjhwaj2DITYcEQFlzvymxOZ3Q', 0, 1799220899063);
INSERT INTO public.rate_schedule (only_row, due_at) VALUES
	(true, '2027-02-02 07:35:03.624079+00');
INSERT INTO public.rate_versions (version) VALUES
	('"19304-1799134502993"');
INSERT INTO public.sessions (id, user_id, refresh_token_hash, expires_at, push_token) VALUES
	('e4437340-8a92-44a7-8d86-9e593086e6b5', '4bcde086-e3db-4707-8655-6d8c598cc6c6', 'wClHx68IMRFSIlbML6OEcDrCRAwphF-2kUPEVQeTcYg', '2027-02-04 07:34:58.052435+00', '280f0990-b4da-4f39-b90a-62203adf90f4'),
	('96197657-4aa8-44f1-8d92-227d121109b2', 'a7640492-55fb-4d13-a626-215e9026d1a8', 'i27ZCklMUfEm91h-533saNk4JQ-jOCU5eyZNs2OH_ME', '2027-02-04 07:34:58.494761+00', NULL);
INSERT INTO public.subscribers (user_id, ends_at, answered_at, due_at, prompts) VALUES
	('4bcde086-e3db-4707-8655-6d8c598cc6c6', '2099-01-01 00:00:00+00', '2027-01-05 07:34:58.068+00', '2027-01-06 07:34:58.079145+00', 0);
INSERT INTO public.uscis_cases (id, user_id, "position", label, receipt_number, alerts_on, check_state, quiet_until, form_type, status_title, status_title_es, status_body, status_body_es, status_date, action, history, status_changed_at, last_checked_at, unseen_event_id, alert_event_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	('edeca1d0-1e87-4e90-990d-83abbfebcf92', 'a7640492-55fb-4d13-a626-215e9026d1a8', 5, 'Rosa', 'TST0000000001', true, 'found', NULL, 'I-485', 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000001. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', NULL, '[]', '2027-01-05 07:34:58.518347+00', '2027-01-05 07:34:58.518347+00', NULL, NULL, '2027-01-05 07:34:58.503621+00'),
	('458d870a-7aa8-483b-b413-d1cf5edf4cdc', '4bcde086-e3db-4707-8655-6d8c598cc6c6', 3, 'Residencia de Inés', 'TST0000000003', true, 'found', NULL, 'I-485', 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000003. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000003. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', NULL, '[]', '2027-01-05 07:34:58.20657+00', '2027-01-05 07:34:58.329658+00', NULL, NULL, '2027-01-05 07:34:58.191088+00'),
	('372b80dd-7b62-4ab9-8bf7-87cbf2fd59a5', '4bcde086-e3db-4707-8655-6d8c598cc6c6', 2, 'Asilo de Iñaki', 'TST0000000002', true, 'found', NULL, 'I-485', 'Request for Additional Evidence Was Sent', 'Se Envió Una Solicitud De Evidencia Adicional', 'On October 6, 2026, we sent a request for additional evidence for your Form I-485, Receipt Number TST0000000002. The request says what to send, and by when. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 06 de octubre de 2026, enviamos una solicitud de evidencia adicional para su Formulario I-485, Número de Recibo TST0000000002. La solicitud indica qué debe enviar, y hasta cuándo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-10-06', 'respond', '[{"date": "2026-03-02", "text": "We received your Form I-485.", "textEs": "Recibimos su Formulario I-485."}]', '2027-01-05 07:34:58.337204+00', '2027-01-05 07:34:58.337204+00', '771e8392-7f15-453f-8ab0-c17fbfaf6fc5', '771e8392-7f15-453f-8ab0-c17fbfaf6fc5', '2027-01-05 07:34:58.157758+00'),
	('d674c82b-c8f7-40ff-a70c-d25898c2e028', '4bcde086-e3db-4707-8655-6d8c598cc6c6', 4, 'O’Brien', 'TST0000000004', false, 'found', NULL, 'I-485', 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000004. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000004. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', NULL, '[]', '2027-01-05 07:34:58.232452+00', '2027-01-05 07:34:58.343212+00', NULL, NULL, '2027-01-05 07:34:58.224851+00'),
	('57535a0b-784d-4f8b-9cf8-e4796fda3946', '4bcde086-e3db-4707-8655-6d8c598cc6c6', 1, 'Permiso de Marta', 'TST0000000001', true, 'found', NULL, 'I-485', 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000001. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', NULL, '[{"date": "2026-03-02", "text": "We received your Form I-485.", "textEs": "Recibimos su Formulario I-485."}]', '2027-01-05 07:34:58.518347+00', '2027-01-05 07:34:58.518347+00', '5c050ac3-ec1e-41b8-94f8-f53a4721bfb1', '5c050ac3-ec1e-41b8-94f8-f53a4721bfb1', '2027-01-05 07:34:58.094318+00');
INSERT INTO public.uscis_events (id, uscis_case_id, "position", title, title_es, body, body_es, status_date, seen_at) OVERRIDING SYSTEM VALUE VALUES
	('9b20ed03-662e-44f0-b3b6-d4f356f640af', '57535a0b-784d-4f8b-9cf8-e4796fda3946', 1, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000001. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 07:34:58.131863+00'),
	('ebd75975-d212-4bdb-a094-dc908e5f0836', '372b80dd-7b62-4ab9-8bf7-87cbf2fd59a5', 2, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000002. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000002. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 07:34:58.171414+00'),
	('0aeed605-dc28-46f1-b83a-97732acd74d1', '458d870a-7aa8-483b-b413-d1cf5edf4cdc', 3, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000003. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000003. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 07:34:58.20657+00'),
	('bf1b8262-c4a4-4b70-ac3a-68af83626bef', 'd674c82b-c8f7-40ff-a70c-d25898c2e028', 4, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000004. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000004. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 07:34:58.232452+00'),
	('a5af1d69-03f9-46f1-b520-55a7f8c36899', '57535a0b-784d-4f8b-9cf8-e4796fda3946', 5, 'Case Was Approved', 'Caso Fue Aprobado', 'On December 14, 2026, we approved your Form I-485, Receipt Number TST0000000001. We mailed you an approval notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 14 de diciembre de 2026, aprobamos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de aprobación. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-12-14', '2027-01-05 07:34:58.258225+00'),
	('771e8392-7f15-453f-8ab0-c17fbfaf6fc5', '372b80dd-7b62-4ab9-8bf7-87cbf2fd59a5', 6, 'Request for Additional Evidence Was Sent', 'Se Envió Una Solicitud De Evidencia Adicional', 'On October 6, 2026, we sent a request for additional evidence for your Form I-485, Receipt Number TST0000000002. The request says what to send, and by when. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 06 de octubre de 2026, enviamos una solicitud de evidencia adicional para su Formulario I-485, Número de Recibo TST0000000002. La solicitud indica qué debe enviar, y hasta cuándo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-10-06', '2027-01-05 07:34:58.337204+00'),
	('5c050ac3-ec1e-41b8-94f8-f53a4721bfb1', '57535a0b-784d-4f8b-9cf8-e4796fda3946', 7, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000001. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 07:34:58.518347+00'),
	('31f13e0d-e1f7-48df-baad-d55f67555fd5', 'edeca1d0-1e87-4e90-990d-83abbfebcf92', 8, 'Case Was Received', 'Caso Fue Recibido', 'On March 2, 2026, we received your Form I-485, Receipt Number TST0000000001. We mailed you a receipt notice. If you move, tell us at <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', 'El 02 de marzo de 2026, recibimos su Formulario I-485, Número de Recibo TST0000000001. Le enviamos por correo un aviso de recibo. Si se muda, avísenos en <a href="https://www.uscis.gov/addresschange">www.uscis.gov/addresschange</a>.', '2026-03-02', '2027-01-05 07:34:58.518347+00');
INSERT INTO public.uscis_quota (id, day, calls, last_slot, paused_until) VALUES
	(1, '2027-01-05', 13, '2027-01-05 07:34:58.51575+00', NULL);
INSERT INTO public.uscis_receipts (receipt_number, due_at, held_until, claim_id, failures) VALUES
	('TST0000000003', '2027-01-05 13:34:58.329658+00', '2027-01-05 07:34:58.329658+00', NULL, 0),
	('TST0000000002', '2027-01-05 13:34:58.337204+00', '2027-01-05 07:34:58.337204+00', NULL, 0),
	('TST0000000004', '2027-01-05 13:34:58.343212+00', '2027-01-05 07:34:58.343212+00', NULL, 0),
	('TST0000000001', '2027-01-05 13:34:58.518347+00', '2027-01-05 07:34:58.518347+00', NULL, 0);
INSERT INTO public.uscis_usage (user_id, day, calls) VALUES
	('4bcde086-e3db-4707-8655-6d8c598cc6c6', '2027-01-05', 12),
	('a7640492-55fb-4d13-a626-215e9026d1a8', '2027-01-05', 1);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.consultation_requests_number_seq', 1, true);
SELECT pg_catalog.setval('public.rate_imports_id_seq', 1, true);
SELECT pg_catalog.setval('public.uscis_cases_position_seq', 5, true);
SELECT pg_catalog.setval('public.uscis_events_position_seq', 8, true);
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
    ADD CONSTRAINT email_codes_pk PRIMARY KEY (address_hash, purpose);
ALTER TABLE ONLY public.grant_rates
    ADD CONSTRAINT grant_rates_pk PRIMARY KEY (import_id, line);
ALTER TABLE ONLY public.loaded_articles
    ADD CONSTRAINT loaded_articles_pkey PRIMARY KEY (name);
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
ALTER TABLE ONLY public.uscis_quota
    ADD CONSTRAINT uscis_quota_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.uscis_receipts
    ADD CONSTRAINT uscis_receipts_pkey PRIMARY KEY (receipt_number);
ALTER TABLE ONLY public.uscis_usage
    ADD CONSTRAINT uscis_usage_pkey PRIMARY KEY (user_id);
CREATE INDEX consultation_requests_status ON public.consultation_requests USING btree (status, number);
CREATE INDEX consultation_requests_unannounced ON public.consultation_requests USING btree (announce_at) WHERE (announce_at IS NOT NULL);
CREATE INDEX consultation_requests_user ON public.consultation_requests USING btree (user_id);
CREATE INDEX push_outbox_due ON public.push_outbox USING btree (held_until);
CREATE INDEX push_outbox_event ON public.push_outbox USING btree (event_id);
CREATE INDEX push_outbox_session ON public.push_outbox USING btree (session_id);
CREATE INDEX sessions_user ON public.sessions USING btree (user_id);
CREATE INDEX subscribers_due ON public.subscribers USING btree (due_at);
CREATE INDEX subscribers_end ON public.subscribers USING btree (ends_at);
CREATE INDEX uscis_cases_user ON public.uscis_cases USING btree (user_id, "position");
CREATE INDEX uscis_events_case ON public.uscis_events USING btree (uscis_case_id, "position");
CREATE INDEX uscis_receipts_due ON public.uscis_receipts USING btree (due_at);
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
ALTER TABLE ONLY public.uscis_usage
    ADD CONSTRAINT uscis_usage_user_id_profiles_user_id_fk FOREIGN KEY (user_id) REFERENCES public.profiles(user_id) ON DELETE CASCADE;
