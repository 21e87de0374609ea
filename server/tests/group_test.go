package tests

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dialpost.example/server/dev/apiclient"
	"dialpost.example/server/dev/apitest"
	"dialpost.example/server/internal/httpapi/generated"
)

func (u driveUser) listGroups() []generated.Group {
	return apitest.RequireJSON[generated.GroupList](u.t, u.Client, "GET /groups", nil).Items
}

func (u driveUser) listInvitations() []generated.GroupInvitation {
	return apitest.RequireJSON[generated.GroupInvitationList](u.t, u.Client, "GET /group-invitations", nil).Items
}

func (u driveUser) invite(group generated.Group, phone string) string {
	invitation := apitest.RequireJSON[generated.PendingGroupMember](u.t, u.Client, "POST /groups/"+group.ID.String()+"/invitations", object{"phone": phone})
	return "/group-invitations/" + invitation.ID.String()
}

func TestGroupPermissionsByRole(t *testing.T) {
	owner := startDrive(t)
	member, otherMember, outsider := owner.signInOther(), owner.signInOther(), owner.signInOther()
	group := owner.createGroup(member, otherMember)
	path := " /groups/" + group.ID.String()

	for _, test := range []struct {
		route string
		body  any
		// expected holds the statuses for an outsider, a member and the owner.
		expected [3]int
	}{
		{"GET" + path, nil, [3]int{404, 200, 200}},
		{"PATCH" + path, object{"name": "Friends"}, [3]int{404, 403, 200}},
		{"POST" + path + "/invitations", object{"phone": "15000000000"}, [3]int{404, 403, 201}},
		{"POST" + path + "/invite-link", nil, [3]int{404, 403, 200}},
		{"DELETE " + owner.invite(group, "15000000001"), nil, [3]int{404, 404, 204}},
		{formatMemberRoute(group, owner), nil, [3]int{404, 403, 409}},
		{formatMemberRoute(group, otherMember), nil, [3]int{404, 403, 204}},
		{"DELETE" + path, nil, [3]int{404, 403, 204}},
	} {
		actual := [3]int{outsider.getStatus(test.route, test.body), member.getStatus(test.route, test.body), owner.getStatus(test.route, test.body)}
		assert.Equal(t, test.expected, actual, test.route)
	}
}

func TestRepeatedGroupCreationMakesOneGroup(t *testing.T) {
	user := startDrive(t)
	request := object{"id": uuid.New(), "name": "Family"}

	user.send("POST /groups", request)
	user.send("POST /groups", request)

	assert.Len(t, user.listGroups(), 1)
}

func TestMemberSeesRolesButNoLinkOrInvitations(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	owner.invite(group, "15000000000")

	details := apitest.RequireJSON[generated.GroupDetails](t, member.Client, "GET /groups/"+group.ID.String(), nil)

	require.Len(t, details.Members, 2)
	assert.Equal(t, []generated.GroupRole{"owner", "member"}, []generated.GroupRole{details.Members[0].Role, details.Members[1].Role})
	assert.Nil(t, details.Group.InviteCode)
	assert.Empty(t, details.PendingMembers)
}

func TestNumberWithoutAnAccountAcceptsAfterSigningUp(t *testing.T) {
	owner := startDrive(t)
	path := owner.invite(owner.createGroup(), "150 0000 0000")
	invitee := driveUser{Client: signIn(t, owner.server, "+8615000000000"), t: t}
	require.Equal(t, "Family", invitee.listInvitations()[0].Group.Name)

	joined := apitest.RequireJSON[generated.Group](t, invitee.Client, "POST "+path+"/accept", nil)

	assert.Equal(t, 2, joined.MemberCount)
	assert.Empty(t, invitee.listInvitations())
}

func TestRepeatedInvitationSendsOneSMS(t *testing.T) {
	owner := startDrive(t)
	group := owner.createGroup()

	owner.invite(group, "15000000000")
	owner.invite(group, "+86 150-0000-0000")

	assert.Len(t, owner.server.StandIns.SMS.ListMessages("+8615000000000"), 1)
}

func TestInvitationToAMemberIsRefused(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	route := "POST /groups/" + owner.createGroup(member).ID.String() + "/invitations"

	assert.Equal(t, "409 alreadyMember", owner.getRefusal(route, object{"phone": member.User.Phone}))
}

func TestOnlyTheInviteeAccepts(t *testing.T) {
	owner := startDrive(t)
	path := owner.invite(owner.createGroup(), "15000000000")

	assert.Equal(t, "404 notFound", owner.signInOther().getRefusal("POST "+path+"/accept", nil))
}

func TestDeclinedInvitationCannotBeAccepted(t *testing.T) {
	owner := startDrive(t)
	invitee := owner.signInOther()
	path := owner.invite(owner.createGroup(), invitee.User.Phone)

	invitee.send("DELETE "+path, nil)

	assert.Equal(t, "404 notFound", invitee.getRefusal("POST "+path+"/accept", nil))
}

func TestInvitationExpiresAfterThirtyDays(t *testing.T) {
	owner := startDrive(t)
	invitee := owner.signInOther()
	owner.invite(owner.createGroup(), invitee.User.Phone)
	owner.server.StandIns.Clock.Advance(30 * 24 * time.Hour)

	require.NoError(t, owner.server.App.Groups.DeleteExpiredInvitations(t.Context()))

	assert.Empty(t, invitee.listInvitations())
}

func TestInvitationIsAnnouncedToTheInvitee(t *testing.T) {
	owner := startDrive(t)
	invitee := owner.signInOther()
	group := owner.createGroup()
	events := openEvents(t, invitee.Client)

	owner.invite(group, invitee.User.Phone)

	assert.Equal(t, &group.ID, waitForEvent(t, events, generated.EventTopicGroups).ID)
}

func TestResetLinkAdmitsNobody(t *testing.T) {
	owner := startDrive(t)
	group := owner.createGroup()

	owner.send("POST /groups/"+group.ID.String()+"/invite-link", nil)

	assert.Equal(t, "404 notFound", owner.signInOther().getRefusal("POST /group-links/"+*group.InviteCode+"/join", nil))
	assert.Equal(t, http.StatusGone, owner.getStatus("GET /join/"+*group.InviteCode, nil))
}

func TestRemovedMemberCannotRejoinByTheOldLink(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)

	owner.send(formatMemberRoute(group, member), nil)

	assert.Equal(t, "404 notFound", member.getRefusal("POST /group-links/"+*group.InviteCode+"/join", nil))
}

func TestMemberCanLeave(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()

	member.send(formatMemberRoute(owner.createGroup(member), member), nil)

	assert.Empty(t, member.listGroups())
}

func TestInvitationPageShowsTheNameAsTextAndOpensTheApp(t *testing.T) {
	owner := startDrive(t)
	group := apitest.RequireJSON[generated.Group](t, owner.Client, "POST /groups", object{"name": "<b>Family</b>"})

	page := string(apitest.RequireSuccess(t, apiclient.New(*group.InviteURL), "GET ", nil))

	assert.Contains(t, page, "&lt;b&gt;Family&lt;/b&gt;")
	assert.Contains(t, page, `href="dialpost://join/`+*group.InviteCode+`"`)
}

func TestGroupFileCountsAgainstItsUploaderUntilTheGroupIsDeleted(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	member.upload("a.txt", "content", inGroup(group))
	require.Equal(t, int64(7), member.getUsage().UsedBytes)

	owner.send("DELETE /groups/"+group.ID.String(), nil)

	assert.Equal(t, int64(0), member.getUsage().UsedBytes)
}

func TestGroupFileIsAnnouncedToTheOtherMembers(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	group := owner.createGroup(member)
	events := openEvents(t, member.Client)

	owner.upload("a.txt", "content", inGroup(group))

	waitForEvent(t, events, generated.EventTopicFiles)
}

func TestDeletingAMembersAccountKeepsOthersFilesInTheirFolder(t *testing.T) {
	owner := startDrive(t)
	member := owner.signInOther()
	folder := apitest.RequireJSON[generated.DriveFile](t, member.Client, "POST /drive/folders", object{"name": "Trip", "groupId": owner.createGroup(member).ID})
	owner.upload("owner.txt", "1", inFolder(folder))
	member.upload("member.txt", "2", inFolder(folder))

	require.NoError(t, owner.server.App.DB.Exec("DELETE FROM users WHERE id = ?", member.User.ID).Error)

	assert.Equal(t, []string{"owner.txt"}, owner.listChildNames(folder))
}
