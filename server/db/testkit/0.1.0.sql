-- Written by `npm run fixture`. All data is fictional.

CREATE FUNCTION public.log_listing_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
      begin
        perform pg_advisory_xact_lock(hashtext('listing_changes'));
        insert into listing_changes (subject_id) values (coalesce(new.id, old.id));
        return null;
      end $$;
CREATE FUNCTION public.read_author_hidden() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      -- The lock makes a review and the hiding of its author take turns.
      select hidden into new.author_hidden from users where id = new.user_id for share;
      return new;
    end $$;
CREATE FUNCTION public.read_event_start() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      select starts_at into new.event_starts_at from events where id = new.event_id;
      return new;
    end $$;
CREATE FUNCTION public.search_form(text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN translate(NORMALIZE(regexp_replace(NORMALIZE($1, NFKD), '[\u0300-\u036f \t\r\n]'::text, ''::text, 'g'::text), NFC), 'ςABCDEFGHIJKLMNOPQRSTUVWXYZÆØÐÞŒŁĐΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ'::text, 'σabcdefghijklmnopqrstuvwxyzæøðþœłđαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюя'::text);
CREATE FUNCTION public.spread_author_hidden() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      update reviews set author_hidden = new.hidden where user_id = new.id;
      return null;
    end $$;
CREATE FUNCTION public.spread_event_start() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    begin
      update applications set event_starts_at = new.starts_at where event_id = new.id;
      return null;
    end $$;
CREATE FUNCTION public.tally_reviews() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
    declare
      direction integer := tg_argv[0];
    begin
      update businesses b
      set rating_sum = b.rating_sum + direction * t.rating_sum,
        review_count = b.review_count + direction * t.review_count
      from (
        select business_id, sum(rating) as rating_sum, count(*) as review_count
        from changed where visible group by business_id
      ) t
      where b.id = t.business_id;
      return null;
    end $$;
CREATE TABLE public.application_steps (
    application_id uuid NOT NULL,
    seq bigint NOT NULL,
    kind text NOT NULL,
    actor_id uuid,
    amount_krw integer,
    at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.application_steps ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.application_steps_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.applications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    event_id uuid NOT NULL,
    event_starts_at timestamp(3) with time zone NOT NULL,
    user_id uuid NOT NULL,
    message text,
    status text NOT NULL,
    end_reason text,
    fee_krw integer NOT NULL,
    refund_rules jsonb NOT NULL,
    conditions text NOT NULL,
    full_refund_offered boolean DEFAULT false NOT NULL,
    check_in_code text NOT NULL,
    checked_in_at timestamp(3) with time zone,
    review_since timestamp(3) with time zone,
    ended_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    checked_in_by uuid,
    check_in_scan_id uuid,
    CONSTRAINT applications_check_in_code_check CHECK ((check_in_code ~ '^[0-9a-f]{32}$'::text)),
    CONSTRAINT applications_fee_krw_check CHECK ((fee_krw >= 0)),
    CONSTRAINT applications_status_check CHECK ((status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text, 'approved'::text, 'rejected'::text, 'cancelled'::text, 'refunded'::text])))
);
ALTER TABLE public.applications ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.applications_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.audit_entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    operator_id uuid,
    action text NOT NULL,
    subject_type text NOT NULL,
    subject_id uuid NOT NULL,
    details jsonb DEFAULT '{}'::jsonb NOT NULL,
    submission text,
    at timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL
);
CREATE TABLE public.banners (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    title text NOT NULL,
    subtitle text,
    title_en text,
    subtitle_en text,
    photo_id uuid,
    target jsonb NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    "position" integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT banners_check CHECK ((ends_at > starts_at))
);
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT blocks_check CHECK ((blocked_id <> blocker_id))
);
CREATE TABLE public.businesses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    region text NOT NULL,
    legal_name text,
    representative text,
    registration_number text,
    mail_order_number text,
    address text,
    phone text,
    email text,
    logo_photo_id uuid,
    rating_sum integer DEFAULT 0 NOT NULL,
    review_count integer DEFAULT 0 NOT NULL,
    rating_avg double precision GENERATED ALWAYS AS (COALESCE(round(((rating_sum)::numeric / (NULLIF(review_count, 0))::numeric), 2), (0)::numeric)) STORED,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.events (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    title text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    type text NOT NULL,
    region text NOT NULL,
    district text NOT NULL,
    venue_name text NOT NULL,
    venue_area text NOT NULL,
    address text,
    approx_lat double precision NOT NULL,
    approx_lng double precision NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    apply_until timestamp(3) with time zone NOT NULL,
    answer_by timestamp(3) with time zone NOT NULL,
    conditions text NOT NULL,
    fee_krw integer NOT NULL,
    refund_rules jsonb NOT NULL,
    capacity integer NOT NULL,
    approved_count integer DEFAULT 0 NOT NULL,
    female_capacity integer,
    female_approved integer DEFAULT 0 NOT NULL,
    female_fee_krw integer,
    female_born_from integer,
    female_born_to integer,
    male_capacity integer,
    male_approved integer DEFAULT 0 NOT NULL,
    male_fee_krw integer,
    male_born_from integer,
    male_born_to integer,
    photo_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    status text NOT NULL,
    cancel_reason text,
    hidden boolean DEFAULT false NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    terms_version integer DEFAULT 1 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT events_capacity_check CHECK ((capacity > 0)),
    CONSTRAINT events_check CHECK ((ends_at > starts_at)),
    CONSTRAINT events_check1 CHECK ((apply_until <= ends_at)),
    CONSTRAINT events_check2 CHECK ((answer_by <= ends_at)),
    CONSTRAINT events_fee_krw_check CHECK ((fee_krw >= 0)),
    CONSTRAINT events_female_fee_krw_check CHECK ((female_fee_krw >= 0)),
    CONSTRAINT events_male_fee_krw_check CHECK ((male_fee_krw >= 0)),
    CONSTRAINT events_status_check CHECK ((status = ANY (ARRAY['draft'::text, 'open'::text, 'closed'::text, 'cancelled'::text, 'finished'::text]))),
    CONSTRAINT events_type_check CHECK ((type = ANY (ARRAY['solo_party'::text, 'rotation_date'::text, 'solo_bar'::text, 'guesthouse'::text]))),
    CONSTRAINT gender_seats_add_up CHECK (((num_nulls(female_capacity, male_capacity) <> 1) AND ((female_capacity + male_capacity) = capacity))),
    CONSTRAINT never_oversold CHECK (((approved_count = (female_approved + male_approved)) AND (approved_count <= capacity) AND ((female_approved >= 0) AND (female_approved <= COALESCE(female_capacity, capacity))) AND ((male_approved >= 0) AND (male_approved <= COALESCE(male_capacity, capacity)))))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    auth_subject text,
    nickname text,
    birth_date date,
    birth_year integer GENERATED ALWAYS AS (EXTRACT(year FROM birth_date)) STORED,
    gender text,
    business_id uuid,
    hidden boolean DEFAULT false NOT NULL,
    terms_accepted_at timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    suspended_at timestamp(3) with time zone,
    deleted_at timestamp(3) with time zone,
    CONSTRAINT profile_until_deleted CHECK ((num_nulls(auth_subject, nickname, birth_date, gender) =
CASE
    WHEN (deleted_at IS NULL) THEN 0
    ELSE 4
END)),
    CONSTRAINT users_gender_check CHECK ((gender = ANY (ARRAY['female'::text, 'male'::text])))
);
CREATE VIEW public.chat_members AS
 SELECT e.id AS room_id,
    u.id AS user_id,
    true AS is_staff,
    e.created_at AS joined_at,
    e.starts_at
   FROM (public.events e
     JOIN public.users u ON ((u.business_id = e.business_id)))
  WHERE ((e.status <> 'draft'::text) AND (u.deleted_at IS NULL))
UNION ALL
 SELECT e.id AS room_id,
    u.id AS user_id,
    false AS is_staff,
    a.created_at AS joined_at,
    a.event_starts_at AS starts_at
   FROM ((public.applications a
     JOIN public.events e ON ((e.id = a.event_id)))
     JOIN public.users u ON ((u.id = a.user_id)))
  WHERE ((a.status = 'approved'::text) AND (e.status <> 'cancelled'::text) AND (u.deleted_at IS NULL) AND (u.business_id IS DISTINCT FROM e.business_id));
CREATE TABLE public.chat_reads (
    user_id uuid NOT NULL,
    room_id uuid NOT NULL,
    read_seq integer NOT NULL
);
CREATE TABLE public.chat_rooms (
    id uuid NOT NULL,
    last_seq integer NOT NULL,
    revision integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.door_log (
    id bigint NOT NULL,
    event_id uuid NOT NULL,
    application_id uuid,
    staff_id uuid NOT NULL,
    result text NOT NULL,
    method text NOT NULL,
    offline boolean DEFAULT false NOT NULL,
    scan_id uuid,
    happened_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT door_log_method_check CHECK ((method = ANY (ARRAY['qr'::text, 'code'::text, 'list'::text])))
);
ALTER TABLE public.door_log ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.door_log_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    fingerprint text NOT NULL,
    outcome jsonb,
    named_ids jsonb GENERATED ALWAYS AS (NULLIF(jsonb_path_query_array(outcome, 'strict $.**?(exists (@."nickname")).*?(@ like_regex "^[0-9a-f-]{36}$")'::jsonpath), '[]'::jsonb)) STORED,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.listing_changes (
    seq bigint NOT NULL,
    mark uuid DEFAULT gen_random_uuid() NOT NULL,
    subject_id uuid
);
ALTER TABLE public.listing_changes ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.listing_changes_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    room_id uuid NOT NULL,
    seq integer NOT NULL,
    sender_id uuid NOT NULL,
    from_staff boolean NOT NULL,
    client_id text NOT NULL,
    text text NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    sent_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.meta (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    target_id uuid NOT NULL,
    actor_id uuid,
    data jsonb NOT NULL,
    from_seq integer,
    read boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.operator_sessions (
    token_hash text NOT NULL,
    operator_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    notice text
);
CREATE TABLE public.operators (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    password_hash text,
    created_at timestamp(3) with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    application_id uuid NOT NULL,
    user_id uuid NOT NULL,
    amount_krw integer NOT NULL,
    status text NOT NULL,
    method_token text,
    method text,
    provider_ref text,
    failure_reason text,
    refunded_krw integer DEFAULT 0 NOT NULL,
    refund_owed_krw integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    paid_at timestamp(3) with time zone,
    tried_at timestamp with time zone DEFAULT now() NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    CONSTRAINT never_over_refunded CHECK (((refunded_krw + refund_owed_krw) <=
CASE
    WHEN (status = ANY (ARRAY['authorized'::text, 'failed'::text])) THEN 0
    ELSE amount_krw
END)),
    CONSTRAINT payments_amount_krw_check CHECK ((amount_krw > 0)),
    CONSTRAINT payments_refund_owed_krw_check CHECK ((refund_owed_krw >= 0)),
    CONSTRAINT payments_refunded_krw_check CHECK ((refunded_krw >= 0)),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['authorized'::text, 'captured'::text, 'failed'::text, 'refunded'::text, 'partially_refunded'::text])))
);
ALTER TABLE public.payments ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.payments_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.photos (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid,
    check_at timestamp(3) with time zone NOT NULL,
    seen_in_use boolean DEFAULT false NOT NULL,
    list_image bytea NOT NULL,
    full_image bytea NOT NULL
);
ALTER TABLE ONLY public.photos ALTER COLUMN list_image SET STORAGE EXTERNAL;
ALTER TABLE ONLY public.photos ALTER COLUMN full_image SET STORAGE EXTERNAL;
CREATE TABLE public.refresh_tokens (
    token_hash text NOT NULL,
    session_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    rotated_at timestamp(3) with time zone
);
CREATE TABLE public.refunds (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    payment_id uuid NOT NULL,
    amount_krw integer NOT NULL,
    reason text NOT NULL,
    status text DEFAULT 'owed'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    paid_at timestamp(3) with time zone,
    tried_at timestamp with time zone DEFAULT now() NOT NULL,
    retry_count integer DEFAULT 0 NOT NULL,
    last_failure text,
    CONSTRAINT refunds_amount_krw_check CHECK ((amount_krw > 0)),
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['owed'::text, 'paid'::text])))
);
ALTER TABLE public.refunds ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.refunds_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    reporter_id uuid NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    author_id uuid,
    snapshot jsonb DEFAULT '{}'::jsonb NOT NULL,
    counts_towards_hiding boolean DEFAULT true NOT NULL,
    reason text NOT NULL,
    detail text,
    status text DEFAULT 'open'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    resolved_at timestamp(3) with time zone,
    CONSTRAINT reports_reason_check CHECK ((reason = ANY (ARRAY['abuse'::text, 'sexual'::text, 'spam'::text, 'fraud'::text, 'other'::text]))),
    CONSTRAINT reports_status_check CHECK ((status = ANY (ARRAY['open'::text, 'actioned'::text, 'dismissed'::text]))),
    CONSTRAINT reports_target_type_check CHECK ((target_type = ANY (ARRAY['user'::text, 'message'::text, 'review'::text, 'event'::text])))
);
CREATE TABLE public.reviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    application_id uuid NOT NULL,
    event_id uuid NOT NULL,
    business_id uuid NOT NULL,
    user_id uuid NOT NULL,
    rating integer NOT NULL,
    text text NOT NULL,
    hidden boolean DEFAULT false NOT NULL,
    removed boolean DEFAULT false NOT NULL,
    author_hidden boolean DEFAULT false NOT NULL,
    visible boolean GENERATED ALWAYS AS (((NOT hidden) AND (NOT author_hidden))) STORED,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT reviews_rating_check CHECK (((rating >= 1) AND (rating <= 5)))
);
CREATE TABLE public.seat_alerts (
    event_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.sent_reminders (
    application_id uuid NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    hours_before integer NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.staff_invites (
    code_hash text NOT NULL,
    business_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    used_by uuid
);
CREATE TABLE public.suspended_subjects (
    subject_hash text NOT NULL,
    user_id uuid NOT NULL
);
CREATE VIEW public.viewers AS
 SELECT s.id AS session_id,
    u.id,
    u.nickname,
    u.gender,
    u.birth_year,
    u.business_id
   FROM (public.sessions s
     JOIN public.users u ON ((u.id = s.user_id)))
  WHERE ((u.suspended_at IS NULL) AND (u.deleted_at IS NULL));
INSERT INTO public.application_steps OVERRIDING SYSTEM VALUE VALUES
	('073f41eb-7076-4260-ba83-5f014a1906e2', 1, 'applied', 'f01b2155-2860-4397-b4c2-2481c1102512', NULL, '2027-03-01 03:00:00+00'),
	('073f41eb-7076-4260-ba83-5f014a1906e2', 2, 'approved', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', NULL, '2027-03-01 03:00:00+00'),
	('9cc5cac8-a4b9-45f1-88aa-d48fea0c2e33', 3, 'applied', '69c298bc-6805-4e33-be02-795a29c152c8', NULL, '2027-03-01 03:00:00+00'),
	('9cc5cac8-a4b9-45f1-88aa-d48fea0c2e33', 4, 'approved', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', NULL, '2027-03-01 03:00:00+00'),
	('af56fa0f-281a-4b85-b3a8-070f12889ff2', 5, 'applied', 'f01b2155-2860-4397-b4c2-2481c1102512', NULL, '2027-03-01 07:00:00+00'),
	('af56fa0f-281a-4b85-b3a8-070f12889ff2', 6, 'paid', NULL, 30000, '2027-03-01 07:00:00+00'),
	('af56fa0f-281a-4b85-b3a8-070f12889ff2', 7, 'approved', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', NULL, '2027-03-01 07:00:00+00'),
	('af56fa0f-281a-4b85-b3a8-070f12889ff2', 8, 'refund_started', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', 5000, '2027-03-01 07:00:00+00'),
	('af56fa0f-281a-4b85-b3a8-070f12889ff2', 9, 'partly_refunded', NULL, 5000, '2027-03-01 07:00:00+00'),
	('8031a1eb-1b6c-4f9b-a215-8a5086c46e17', 10, 'applied', '3eec88c1-906e-4288-8ec0-0348137e7038', NULL, '2027-03-01 07:00:00+00'),
	('8031a1eb-1b6c-4f9b-a215-8a5086c46e17', 11, 'paid', NULL, 30000, '2027-03-01 07:00:00+00'),
	('8031a1eb-1b6c-4f9b-a215-8a5086c46e17', 12, 'declined', '4b464cd9-12ac-4e61-8d65-dacc57306029', 30000, '2027-03-01 07:00:00+00'),
	('8031a1eb-1b6c-4f9b-a215-8a5086c46e17', 13, 'refund_started', '4b464cd9-12ac-4e61-8d65-dacc57306029', 30000, '2027-03-01 07:00:00+00');
INSERT INTO public.applications OVERRIDING SYSTEM VALUE VALUES
	('073f41eb-7076-4260-ba83-5f014a1906e2', 1, 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', '2027-03-01 04:00:00+00', 'f01b2155-2860-4397-b4c2-2481c1102512', NULL, 'approved', NULL, 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '82f8213bdd54e4c101319f23bc255484', '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, '2027-03-01 03:00:00+00', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', NULL),
	('9cc5cac8-a4b9-45f1-88aa-d48fea0c2e33', 2, 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', '2027-03-01 04:00:00+00', '69c298bc-6805-4e33-be02-795a29c152c8', NULL, 'approved', NULL, 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, 'a2b4ea04289c2d74103624a385290ba4', '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, '2027-03-01 03:00:00+00', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', NULL),
	('af56fa0f-281a-4b85-b3a8-070f12889ff2', 3, '036cb10a-2ba3-4450-9aca-1263a84182c8', '2027-03-05 11:00:00+00', 'f01b2155-2860-4397-b4c2-2481c1102512', NULL, 'approved', NULL, 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '247a729522a64b8f3b85f4272bf5ced5', NULL, '2027-03-01 07:00:00+00', NULL, '2027-03-01 07:00:00+00', NULL, NULL),
	('8031a1eb-1b6c-4f9b-a215-8a5086c46e17', 4, '2e745ec2-31b5-40a7-8c58-f49ea9a54df7', '2027-03-05 11:00:00+00', '3eec88c1-906e-4288-8ec0-0348137e7038', NULL, 'rejected', 'declined', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', '신분증을 가져오세요', false, '5a79172b8570e026bf91f845ac832771', NULL, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL);
INSERT INTO public.blocks VALUES
	('f01b2155-2860-4397-b4c2-2481c1102512', '69c298bc-6805-4e33-be02-795a29c152c8', '2027-03-01 07:00:00+00');
INSERT INTO public.businesses VALUES
	('4db78412-6e6c-4e32-b586-5c4834a5e3ea', '달빛살롱', '', 'seoul', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 8, 2, DEFAULT, '2027-03-01 03:00:00+00'),
	('07c72a0c-6f43-4a46-88db-03ceb40daaec', '달빛살롱', '', 'seoul', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 0, 0, DEFAULT, '2027-03-01 07:00:00+00');
INSERT INTO public.chat_reads VALUES
	('f01b2155-2860-4397-b4c2-2481c1102512', '036cb10a-2ba3-4450-9aca-1263a84182c8', 1);
INSERT INTO public.chat_rooms VALUES
	('036cb10a-2ba3-4450-9aca-1263a84182c8', 1, 0);
INSERT INTO public.door_log OVERRIDING SYSTEM VALUE VALUES
	(1, 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', '073f41eb-7076-4260-ba83-5f014a1906e2', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', 'admitted', 'qr', false, NULL, '2027-03-01 03:00:00+00'),
	(2, 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', '9cc5cac8-a4b9-45f1-88aa-d48fea0c2e33', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', 'admitted', 'qr', false, NULL, '2027-03-01 03:00:00+00');
INSERT INTO public.events VALUES
	('bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', '4db78412-6e6c-4e32-b586-5c4834a5e3ea', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-01 04:00:00+00', '2027-03-01 07:00:00+00', '2027-03-01 04:00:00+00', '2027-03-01 04:00:00+00', '신분증을 가져오세요', 0, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 50, 2, NULL, 2, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{}', 'open', NULL, false, false, 1, 1, '2027-03-01 03:00:00+00'),
	('036cb10a-2ba3-4450-9aca-1263a84182c8', '4db78412-6e6c-4e32-b586-5c4834a5e3ea', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-05 11:00:00+00', '2027-03-05 14:00:00+00', '2027-03-05 11:00:00+00', '2027-03-05 11:00:00+00', '신분증을 가져오세요', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 1, 1, NULL, 1, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{9f0224d5-6fde-4379-bd54-c85bc3b9219a}', 'open', NULL, false, false, 1, 1, '2027-03-01 07:00:00+00'),
	('2e745ec2-31b5-40a7-8c58-f49ea9a54df7', '07c72a0c-6f43-4a46-88db-03ceb40daaec', '금요일 밤 솔로 파티', '', 'solo_party', 'seoul', 'seoul-gangnam', '라운지 달빛', '역삼동', NULL, 37.5, 127.04, '2027-03-05 11:00:00+00', '2027-03-05 14:00:00+00', '2027-03-05 11:00:00+00', '2027-03-05 11:00:00+00', '신분증을 가져오세요', 30000, '[{"percent": 100, "hoursBeforeStart": 72}, {"percent": 50, "hoursBeforeStart": 24}]', 20, 0, NULL, 0, NULL, NULL, NULL, NULL, 0, NULL, NULL, NULL, '{}', 'open', NULL, false, false, 1, 1, '2027-03-01 07:00:00+00');
INSERT INTO public.idempotency_keys VALUES
	('d14fa03d-e0ea-4cfc-9950-09d334c62bbe', '5cb499e8-a7e5-4a50-ada0-f207678a21a7', '_zS3sTNSgnqwMnCY0LIw-Jl8dhGoY-rxJbUGiSW5KAk', '{"answer": {"id": "845c605f-b609-482c-a692-564e4ea0d4f8", "method": "card", "paidAt": "2027-03-01T07:00:00.000Z", "status": "partially_refunded", "eventId": "036cb10a-2ba3-4450-9aca-1263a84182c8", "refunds": [{"id": "39e55c1e-8cba-4edd-85af-865072930735", "paidAt": "2027-03-01T07:00:00.000Z", "reason": "host_partial", "status": "paid", "amountKrw": 5000, "createdAt": "2027-03-01T07:00:00.000Z"}], "amountKrw": 30000, "createdAt": "2027-03-01T07:00:00.000Z", "eventTitle": "금요일 밤 솔로 파티", "providerRef": "sandbox_4778d08bd36c4e11", "refundedKrw": 5000, "businessName": "달빛살롱", "applicationId": "af56fa0f-281a-4b85-b3a8-070f12889ff2", "failureReason": null, "refundOwedKrw": 0}}', DEFAULT, '2027-01-06 10:30:28.985+00');
INSERT INTO public.kysely_migration VALUES
	('001-accounts', '2027-01-06T10:30:25.718Z'),
	('002-events', '2027-01-06T10:30:25.755Z'),
	('003-applications', '2027-01-06T10:30:25.794Z'),
	('004-safety', '2027-01-06T10:30:25.825Z'),
	('005-notifications', '2027-01-06T10:30:25.837Z'),
	('006-payments', '2027-01-06T10:30:25.849Z'),
	('007-checkins', '2027-01-06T10:30:25.867Z'),
	('008-chat', '2027-01-06T10:30:25.893Z'),
	('009-reviews', '2027-01-06T10:30:25.913Z'),
	('010-photos-and-banners', '2027-01-06T10:30:25.926Z'),
	('011-office', '2027-01-06T10:30:25.952Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.listing_changes OVERRIDING SYSTEM VALUE VALUES
	(1, 'b188e542-fc55-496c-a431-fc3d25c2b384', NULL),
	(2, '1bbcad67-d79e-4204-9c08-4e0bd6894ac0', 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef'),
	(3, '138a8d15-a564-4296-9e97-aca054a395bb', 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef'),
	(4, '6cf4a7da-4908-452d-8d92-c33aa45c66e6', 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef'),
	(5, 'fb530033-d391-463b-bac9-e30a87e40214', '4db78412-6e6c-4e32-b586-5c4834a5e3ea'),
	(6, 'e7cbeb0f-8190-49ac-9afc-b68160ed7860', '4db78412-6e6c-4e32-b586-5c4834a5e3ea'),
	(7, '6601cc0b-fbda-47fe-9fc8-5ed0f783b99a', '036cb10a-2ba3-4450-9aca-1263a84182c8'),
	(8, '66e8fd9e-3c73-4e90-a883-cf660401870c', '036cb10a-2ba3-4450-9aca-1263a84182c8'),
	(9, '2e5f053f-bb4e-4063-aec1-ac4e51260ddb', '2e745ec2-31b5-40a7-8c58-f49ea9a54df7');
INSERT INTO public.messages VALUES
	('40d63299-ba0a-42d0-ab36-8a9d64d0e982', '036cb10a-2ba3-4450-9aca-1263a84182c8', 1, 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', true, 'abcf70bc-a1ac-4eb5-a31b-9b66f7f0b2b5', '어서 오세요', false, false, '2027-03-01 07:00:00+00');
INSERT INTO public.meta VALUES
	('mode', 'production');
INSERT INTO public.notifications VALUES
	('17bdd00b-d2d0-4430-944e-f1f42e4a38f3', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', 'new_application', 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', 'f01b2155-2860-4397-b4c2-2481c1102512', '{"eventId": "bee6e9f6-7536-4789-aeb8-a1b10a5b01ef", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('3b892f84-071e-4d97-bb9f-612a4cc4e54e', 'f01b2155-2860-4397-b4c2-2481c1102512', 'approved', '073f41eb-7076-4260-ba83-5f014a1906e2', NULL, '{"eventId": "bee6e9f6-7536-4789-aeb8-a1b10a5b01ef", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('0c44e088-6016-4097-a9fa-da3fe97f7129', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', 'new_application', 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', '69c298bc-6805-4e33-be02-795a29c152c8', '{"eventId": "bee6e9f6-7536-4789-aeb8-a1b10a5b01ef", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('0c081f8b-9df3-4652-a833-f2143838e5db', '69c298bc-6805-4e33-be02-795a29c152c8', 'approved', '9cc5cac8-a4b9-45f1-88aa-d48fea0c2e33', NULL, '{"eventId": "bee6e9f6-7536-4789-aeb8-a1b10a5b01ef", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 03:00:00+00'),
	('4088b173-3708-4fbf-8cc2-86f46d2f0005', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', 'new_application', '036cb10a-2ba3-4450-9aca-1263a84182c8', 'f01b2155-2860-4397-b4c2-2481c1102512', '{"eventId": "036cb10a-2ba3-4450-9aca-1263a84182c8", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('e572111c-d3e0-4df7-b343-edf4a01b8447', 'f01b2155-2860-4397-b4c2-2481c1102512', 'approved', 'af56fa0f-281a-4b85-b3a8-070f12889ff2', NULL, '{"eventId": "036cb10a-2ba3-4450-9aca-1263a84182c8", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('42554554-e651-47e5-837a-fe99bd94980a', 'f01b2155-2860-4397-b4c2-2481c1102512', 'refund', 'af56fa0f-281a-4b85-b3a8-070f12889ff2', NULL, '{"eventId": "036cb10a-2ba3-4450-9aca-1263a84182c8", "amountKrw": 5000, "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('7007d8e5-7144-48ba-bbcd-af3a74fd959e', 'f01b2155-2860-4397-b4c2-2481c1102512', 'message', '036cb10a-2ba3-4450-9aca-1263a84182c8', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe', '{"eventId": "036cb10a-2ba3-4450-9aca-1263a84182c8", "eventTitle": "금요일 밤 솔로 파티"}', 1, true, '2027-03-01 07:00:00+00'),
	('a74e572e-0496-451f-894e-431dab4547bf', '4b464cd9-12ac-4e61-8d65-dacc57306029', 'new_application', '2e745ec2-31b5-40a7-8c58-f49ea9a54df7', '3eec88c1-906e-4288-8ec0-0348137e7038', '{"eventId": "2e745ec2-31b5-40a7-8c58-f49ea9a54df7", "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00'),
	('3d23439d-b593-419d-afa0-a690948867e5', '3eec88c1-906e-4288-8ec0-0348137e7038', 'rejected', '8031a1eb-1b6c-4f9b-a215-8a5086c46e17', NULL, '{"reason": "declined", "eventId": "2e745ec2-31b5-40a7-8c58-f49ea9a54df7", "amountKrw": 30000, "eventTitle": "금요일 밤 솔로 파티"}', NULL, false, '2027-03-01 07:00:00+00');
INSERT INTO public.payments OVERRIDING SYSTEM VALUE VALUES
	('845c605f-b609-482c-a692-564e4ea0d4f8', 1, 'af56fa0f-281a-4b85-b3a8-070f12889ff2', 'f01b2155-2860-4397-b4c2-2481c1102512', 30000, 'partially_refunded', NULL, 'card', 'sandbox_4778d08bd36c4e11', NULL, 5000, 0, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 10:30:28.856894+00', 0),
	('70deb441-5010-4ba8-bba3-832eb83ff282', 2, '8031a1eb-1b6c-4f9b-a215-8a5086c46e17', '3eec88c1-906e-4288-8ec0-0348137e7038', 30000, 'captured', NULL, 'card', 'sandbox_b948cb80d4c54b83', NULL, 0, 30000, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 10:30:29.670589+00', 0);
INSERT INTO public.photos VALUES
	('9f0224d5-6fde-4379-bd54-c85bc3b9219a', '4db78412-6e6c-4e32-b586-5c4834a5e3ea', '2027-03-03 07:00:00+00', false, '\x524946463800000057454250565038202c0000009001009d012a0800060001402625a00274ba00039800fef0531fe8fae116465ffec66ffe7a3ffcf47fa86000', '\x524946463800000057454250565038202c0000009001009d012a0800060001402625a00274ba00039800fef0531fe8fae116465ffec66ffe7a3ffcf47fa86000');
INSERT INTO public.refresh_tokens VALUES
	('FhaCh0nStFE3qjHM3mW-dZU7DaXCvhS04cAO2FUYMDI', 'c068d296-076f-4fce-8a8c-c1c171b8d1b7', '2027-03-07 10:30:27.908+00', NULL),
	('ca9iQrblIi1omjmx3vzEgKZjPcMQx4qVqi0NLjn0sok', 'b424fad0-9382-4895-a18d-aeffc5d240ea', '2027-03-07 10:30:28.026+00', NULL),
	('CMsUimm4C6BXbmxKU18HKU9FeTml-nOVoa4XGhml1D4', '5a4e0b64-3f44-483e-a142-5e5334188b87', '2027-03-07 10:30:28.107+00', NULL),
	('CDiyz9bZb1Ftw_ZWSoQeq-QaKBC_rTfwLpWcXuVwsUQ', 'e85b3e90-8cba-429b-9933-c9b6edee087d', '2027-03-07 10:30:29.414+00', NULL),
	('i77i-IOYz58Fpo_cE907Bba9ObpmDOfml6PZM5V0vm0', 'e898be86-c42c-44fa-af17-4ddcb8d8f806', '2027-03-07 10:30:29.485+00', NULL);
INSERT INTO public.refunds OVERRIDING SYSTEM VALUE VALUES
	('39e55c1e-8cba-4edd-85af-865072930735', 1, '845c605f-b609-482c-a692-564e4ea0d4f8', 5000, 'host_partial', 'paid', '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', '2027-01-06 10:30:28.985+00', 0, NULL),
	('58601429-f9f3-49d6-a636-b71eae1226d5', 2, '70deb441-5010-4ba8-bba3-832eb83ff282', 30000, 'declined', 'owed', '2027-03-01 07:00:00+00', NULL, '2027-01-06 10:30:29.749992+00', 0, 'The sandbox is failing refunds');
INSERT INTO public.reports VALUES
	('b52c35d2-b2e3-4f80-a4bd-4b33359546ae', 'f01b2155-2860-4397-b4c2-2481c1102512', 'review', '435f20aa-54ab-4aa4-a5ff-6a6fd039b87f', '69c298bc-6805-4e33-be02-795a29c152c8', '{"text": "분위기가 좋아서 다음에 또 가고 싶어요", "title": "금요일 밤 솔로 파티", "rating": 3}', true, 'abuse', NULL, 'open', '2027-03-01 07:00:00+00', NULL);
INSERT INTO public.reviews VALUES
	('2023e01d-5c85-4524-9603-06765286a6dd', '073f41eb-7076-4260-ba83-5f014a1906e2', 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', '4db78412-6e6c-4e32-b586-5c4834a5e3ea', 'f01b2155-2860-4397-b4c2-2481c1102512', 5, '분위기가 좋아서 다음에 또 가고 싶어요', false, false, false, DEFAULT, '2027-03-01 07:00:00+00'),
	('435f20aa-54ab-4aa4-a5ff-6a6fd039b87f', '9cc5cac8-a4b9-45f1-88aa-d48fea0c2e33', 'bee6e9f6-7536-4789-aeb8-a1b10a5b01ef', '4db78412-6e6c-4e32-b586-5c4834a5e3ea', '69c298bc-6805-4e33-be02-795a29c152c8', 3, '분위기가 좋아서 다음에 또 가고 싶어요', false, false, false, DEFAULT, '2027-03-01 07:00:00+00');
INSERT INTO public.seat_alerts VALUES
	('036cb10a-2ba3-4450-9aca-1263a84182c8', '69c298bc-6805-4e33-be02-795a29c152c8');
INSERT INTO public.sessions VALUES
	('c068d296-076f-4fce-8a8c-c1c171b8d1b7', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe'),
	('b424fad0-9382-4895-a18d-aeffc5d240ea', 'f01b2155-2860-4397-b4c2-2481c1102512'),
	('5a4e0b64-3f44-483e-a142-5e5334188b87', '69c298bc-6805-4e33-be02-795a29c152c8'),
	('e85b3e90-8cba-429b-9933-c9b6edee087d', '3eec88c1-906e-4288-8ec0-0348137e7038'),
	('e898be86-c42c-44fa-af17-4ddcb8d8f806', '4b464cd9-12ac-4e61-8d65-dacc57306029');
INSERT INTO public.staff_invites VALUES
	('UaDDzVApj7tB3XOpSka_hFS-ZfU50ptqQWK6rEN2qhg', '4db78412-6e6c-4e32-b586-5c4834a5e3ea', '2027-03-08 03:00:00+00', 'd14fa03d-e0ea-4cfc-9950-09d334c62bbe'),
	('o16J5p6Xb7gvZJe4z9aedn2yskaovDhEkVLwHitPVLU', '07c72a0c-6f43-4a46-88db-03ceb40daaec', '2027-03-08 07:00:00+00', '4b464cd9-12ac-4e61-8d65-dacc57306029');
INSERT INTO public.users VALUES
	('d14fa03d-e0ea-4cfc-9950-09d334c62bbe', '46919e4a-ea45-4f24-9a15-364dff7c85dc', '달빛지기', '1996-03-05', DEFAULT, 'female', '4db78412-6e6c-4e32-b586-5c4834a5e3ea', false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL),
	('f01b2155-2860-4397-b4c2-2481c1102512', '1c93c2fb-fb10-40d9-bed4-92aa6b14f56d', '손님1', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL),
	('69c298bc-6805-4e33-be02-795a29c152c8', '7005dd69-2bc5-4a7d-9a94-50206f054c54', '손님2', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 03:00:00+00', '2027-03-01 03:00:00+00', NULL, NULL),
	('23f995d1-fcfb-4fa7-93a7-3c91978b6d32', NULL, NULL, NULL, DEFAULT, NULL, NULL, false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, '2027-03-01 07:00:00+00'),
	('3eec88c1-906e-4288-8ec0-0348137e7038', 'cd2cf4a3-affe-4651-8a01-cbb9e3f05b82', '봄날', '1996-03-05', DEFAULT, 'female', NULL, false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL),
	('4b464cd9-12ac-4e61-8d65-dacc57306029', '59321dc2-04b5-4dd1-93b0-170b76ef7ad7', '달빛지기', '1996-03-05', DEFAULT, 'female', '07c72a0c-6f43-4a46-88db-03ceb40daaec', false, '2027-03-01 07:00:00+00', '2027-03-01 07:00:00+00', NULL, NULL);
SELECT pg_catalog.setval('public.application_steps_seq_seq', 13, true);
SELECT pg_catalog.setval('public.applications_seq_seq', 4, true);
SELECT pg_catalog.setval('public.door_log_id_seq', 2, true);
SELECT pg_catalog.setval('public.listing_changes_seq_seq', 9, true);
SELECT pg_catalog.setval('public.payments_seq_seq', 2, true);
SELECT pg_catalog.setval('public.refunds_seq_seq', 2, true);
ALTER TABLE ONLY public.application_steps
    ADD CONSTRAINT application_steps_pkey PRIMARY KEY (application_id, seq);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_submission_key UNIQUE (submission);
ALTER TABLE ONLY public.banners
    ADD CONSTRAINT banners_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.businesses
    ADD CONSTRAINT businesses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_pkey PRIMARY KEY (user_id, room_id);
ALTER TABLE ONLY public.chat_rooms
    ADD CONSTRAINT chat_rooms_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.door_log
    ADD CONSTRAINT door_log_pkey PRIMARY KEY (event_id, id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.listing_changes
    ADD CONSTRAINT listing_changes_pkey PRIMARY KEY (seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_room_id_seq_key UNIQUE (room_id, seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_room_id_client_id_key UNIQUE (sender_id, room_id, client_id);
ALTER TABLE ONLY public.meta
    ADD CONSTRAINT meta_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_application_id_key UNIQUE (application_id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_pkey PRIMARY KEY (event_id, user_id);
ALTER TABLE ONLY public.sent_reminders
    ADD CONSTRAINT sent_reminders_pkey PRIMARY KEY (application_id, starts_at, hours_before);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_pkey PRIMARY KEY (subject_hash);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_user_id_key UNIQUE (user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_subject_key UNIQUE (auth_subject);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX applications_event_id_created_at_id_idx ON public.applications USING btree (event_id, created_at, id);
CREATE INDEX applications_event_id_status_created_at_id_idx ON public.applications USING btree (event_id, status, created_at, id);
CREATE INDEX applications_left_idx ON public.applications USING btree ("left"(check_in_code, 8));
CREATE INDEX applications_user_id_created_at_id_idx ON public.applications USING btree (user_id, created_at, id);
CREATE INDEX applications_user_id_ended_at_id_idx ON public.applications USING btree (user_id, ended_at, id) WHERE (ended_at IS NOT NULL);
CREATE INDEX applications_user_id_event_id_seq_idx ON public.applications USING btree (user_id, event_id, seq);
CREATE INDEX applications_user_id_event_starts_at_id_idx ON public.applications USING btree (user_id, event_starts_at, id);
CREATE INDEX audit_entries_at_id_idx ON public.audit_entries USING btree (at, id);
CREATE INDEX banners_ends_at_idx ON public.banners USING btree (ends_at);
CREATE INDEX blocks_blocked_id_idx ON public.blocks USING btree (blocked_id);
CREATE INDEX blocks_blocker_id_created_at_idx ON public.blocks USING btree (blocker_id, created_at);
CREATE INDEX businesses_created_at_id_idx ON public.businesses USING btree (created_at, id);
CREATE UNIQUE INDEX charged_once ON public.payments USING btree (application_id) WHERE (status <> 'failed'::text);
CREATE INDEX chat_reads_room_id_idx ON public.chat_reads USING btree (room_id);
CREATE UNIQUE INDEX door_log_application_id_result_scan_id_idx ON public.door_log USING btree (application_id, result, scan_id) WHERE offline;
CREATE INDEX door_log_happened_at_idx ON public.door_log USING brin (happened_at);
CREATE INDEX draft_events ON public.events USING btree (business_id, starts_at, id) WHERE (status = 'draft'::text);
CREATE INDEX events_business_id_starts_at_id_idx ON public.events USING btree (business_id, starts_at, id);
CREATE INDEX events_photo_ids_idx ON public.events USING gin (photo_ids) WHERE (photo_ids <> '{}'::uuid[]);
CREATE INDEX idempotency_keys_created_at_idx ON public.idempotency_keys USING btree (created_at);
CREATE INDEX idempotency_keys_named_ids_idx ON public.idempotency_keys USING gin (named_ids jsonb_path_ops) WHERE (named_ids IS NOT NULL);
CREATE INDEX messages_sent_at_idx ON public.messages USING brin (sent_at);
CREATE INDEX notifications_created_at_idx ON public.notifications USING brin (created_at);
CREATE INDEX notifications_user_id_created_at_id_idx ON public.notifications USING btree (user_id, created_at, id);
CREATE INDEX notifications_user_id_idx ON public.notifications USING btree (user_id) WHERE (NOT read);
CREATE UNIQUE INDEX one_active_application ON public.applications USING btree (user_id, event_id) WHERE ((status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text, 'approved'::text])) OR (end_reason = 'declined'::text));
CREATE UNIQUE INDEX one_notice_per_room ON public.notifications USING btree (user_id, target_id) WHERE (kind = 'message'::text);
CREATE UNIQUE INDEX one_operator_per_name ON public.operators USING btree (name) WHERE (password_hash IS NOT NULL);
CREATE UNIQUE INDEX one_standing_report ON public.reports USING btree (reporter_id, target_type, target_id) WHERE (status <> 'dismissed'::text);
CREATE INDEX open_charges ON public.payments USING btree (tried_at) WHERE (status = 'authorized'::text);
CREATE INDEX owed_refunds ON public.refunds USING btree (tried_at) WHERE (status = 'owed'::text);
CREATE INDEX payments_application_id_seq_idx ON public.payments USING btree (application_id, seq);
CREATE INDEX payments_created_at_idx ON public.payments USING brin (created_at);
CREATE INDEX payments_user_id_created_at_id_idx ON public.payments USING btree (user_id, created_at, id);
CREATE INDEX photos_business_id_idx ON public.photos USING btree (business_id) WHERE (NOT seen_in_use);
CREATE INDEX photos_check_at_idx ON public.photos USING btree (check_at);
CREATE INDEX refresh_tokens_expires_at_idx ON public.refresh_tokens USING btree (expires_at);
CREATE INDEX refresh_tokens_session_id_idx ON public.refresh_tokens USING btree (session_id);
CREATE INDEX refunds_payment_id_seq_idx ON public.refunds USING btree (payment_id, seq);
CREATE INDEX reports_author_id_idx ON public.reports USING btree (author_id);
CREATE INDEX reports_created_at_id_idx ON public.reports USING btree (created_at, id) WHERE (status = 'open'::text);
CREATE INDEX reports_reporter_id_created_at_id_idx ON public.reports USING btree (reporter_id, created_at, id);
CREATE INDEX reports_resolved_at_idx ON public.reports USING btree (resolved_at) WHERE (resolved_at IS NOT NULL);
CREATE INDEX reports_target_id_idx ON public.reports USING btree (target_id);
CREATE INDEX reviews_business_id_created_at_id_idx ON public.reviews USING btree (business_id, created_at, id) WHERE visible;
CREATE INDEX reviews_event_id_idx ON public.reviews USING btree (event_id);
CREATE INDEX reviews_user_id_idx ON public.reviews USING btree (user_id);
CREATE INDEX seat_alerts_user_id_idx ON public.seat_alerts USING btree (user_id);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX staff_invites_business_id_idx ON public.staff_invites USING btree (business_id);
CREATE INDEX unfinished_events ON public.events USING btree (ends_at) WHERE (status = ANY (ARRAY['open'::text, 'closed'::text]));
CREATE INDEX users_business_id_idx ON public.users USING btree (business_id) WHERE (business_id IS NOT NULL);
CREATE INDEX users_search_form_idx ON public.users USING btree (public.search_form(nickname));
CREATE INDEX users_suspended_at_id_idx ON public.users USING btree (suspended_at, id) WHERE (suspended_at IS NOT NULL);
CREATE INDEX waiting_applications ON public.applications USING btree (event_id) WHERE (status = ANY (ARRAY['pending_payment'::text, 'pending_review'::text]));
CREATE TRIGGER add_inserted AFTER INSERT ON public.reviews REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('1');
CREATE TRIGGER add_updated AFTER UPDATE ON public.reviews REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('1');
CREATE CONSTRAINT TRIGGER log_change AFTER UPDATE ON public.businesses DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION public.log_listing_change();
CREATE CONSTRAINT TRIGGER log_change AFTER INSERT OR DELETE OR UPDATE ON public.events DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION public.log_listing_change();
CREATE TRIGGER read_author_hidden BEFORE INSERT ON public.reviews FOR EACH ROW EXECUTE FUNCTION public.read_author_hidden();
CREATE TRIGGER read_event_start BEFORE INSERT ON public.applications FOR EACH ROW EXECUTE FUNCTION public.read_event_start();
CREATE TRIGGER spread_author_hidden AFTER UPDATE OF hidden ON public.users FOR EACH ROW WHEN ((old.hidden <> new.hidden)) EXECUTE FUNCTION public.spread_author_hidden();
CREATE TRIGGER spread_event_start AFTER UPDATE OF starts_at ON public.events FOR EACH ROW WHEN ((old.starts_at <> new.starts_at)) EXECUTE FUNCTION public.spread_event_start();
CREATE TRIGGER subtract_deleted AFTER DELETE ON public.reviews REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('-1');
CREATE TRIGGER subtract_updated AFTER UPDATE ON public.reviews REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION public.tally_reviews('-1');
ALTER TABLE ONLY public.application_steps
    ADD CONSTRAINT application_steps_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.audit_entries
    ADD CONSTRAINT audit_entries_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.banners
    ADD CONSTRAINT banners_photo_id_fkey FOREIGN KEY (photo_id) REFERENCES public.photos(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_room_id_fkey FOREIGN KEY (room_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.chat_rooms
    ADD CONSTRAINT chat_rooms_id_fkey FOREIGN KEY (id) REFERENCES public.events(id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_room_id_fkey FOREIGN KEY (room_id) REFERENCES public.chat_rooms(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_operator_id_fkey FOREIGN KEY (operator_id) REFERENCES public.operators(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.refresh_tokens
    ADD CONSTRAINT refresh_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.reviews
    ADD CONSTRAINT reviews_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.seat_alerts
    ADD CONSTRAINT seat_alerts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sent_reminders
    ADD CONSTRAINT sent_reminders_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
ALTER TABLE ONLY public.staff_invites
    ADD CONSTRAINT staff_invites_used_by_fkey FOREIGN KEY (used_by) REFERENCES public.users(id);
ALTER TABLE ONLY public.suspended_subjects
    ADD CONSTRAINT suspended_subjects_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_business_id_fkey FOREIGN KEY (business_id) REFERENCES public.businesses(id);
